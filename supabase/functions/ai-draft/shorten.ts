/** The text, cut at a word to at most `maxLength` with an ellipsis. It finds words in scripts without spaces too. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastBreak = (granularity: 'word' | 'grapheme') =>
    new Intl.Segmenter('en', { granularity }).segment(text).containing(maxLength - 1)?.index;
  return `${text.slice(0, lastBreak('word') || lastBreak('grapheme')).trimEnd()}…`;
}
