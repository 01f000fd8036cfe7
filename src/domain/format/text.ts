/** The user's words, fenced off if they run right to left, which would reorder the sentence around them. */
export const isolateRtl = (words: string): string =>
  /[\u0590-\u08ff]/.test(words) ? `\u200e\u2068${words}\u2069\u200e` : words;

/** "A", "A and B", "A, B and C". */
export const listText = (items: string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
