const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { slimZod } = require('./scripts/slim-zod');

const config = getDefaultConfig(__dirname);

const rootRoute = path.join(__dirname, 'app', '_layout.tsx');
const resolveZod = slimZod();

config.resolver.resolveRequest = (context, name, platform) => {
  if (name === 'zod/mini' && !context.dev) return resolveZod(context.originModulePath);
  // The one way in for dev/: the root layout is swapped for one that adds the fake store.
  const isSeam =
    process.env.WEEKVANE_DEV_TOOLS === '1' &&
    context.originModulePath === rootRoute &&
    name === '@/features/shell/root-layout';
  return context.resolveRequest(context, isSeam ? '../dev/panel/root-layout' : name, platform);
};

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Settings are written into the code as it is compiled, so builds with other settings must not share a cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = withNativeWind(config, {
  input: './src/components/theme/styles.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
