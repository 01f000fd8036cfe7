type Settings = Record<string, string | undefined>;

const ADDRESSES = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_PRIVACY_URL'];
const REQUIRED = [...ADDRESSES, 'EXPO_PUBLIC_SUPABASE_ANON_KEY', 'EXPO_PUBLIC_AI_PROVIDER'];

/** The app runs with blank settings, but store review requires both links, the provider's name and a working draft. */
export function releaseProblems(settings: Settings): string[] {
  const problems = REQUIRED.flatMap((name) => {
    const value = settings[name]?.trim();
    if (!value) return `${name} is not set.`;
    const isAddress = value.startsWith('https://') && URL.canParse(value);
    return ADDRESSES.includes(name) && !isAddress ? `${name} must be an https:// address.` : [];
  });
  if (settings.WEEKVANE_DEV_TOOLS === '1') problems.push('WEEKVANE_DEV_TOOLS would ship the fake store.');
  return problems;
}
