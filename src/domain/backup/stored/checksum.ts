const lengthMark = (text: string) => `${text.length.toString(36)}.`;

/** The part of the check that takes no time. */
export const hasLengthOf = (text: string, sum = ''): boolean => sum.startsWith(lengthMark(text));

/** Finds accidental change. It takes four bytes a step, since Hermes interprets the loop. */
export function checksum(text: string): string {
  const bytes = new TextEncoder().encode(text);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let sum = bytes.subarray(words.length * 4).reduce((soFar, byte) => (soFar * 257 + byte) | 0, bytes.length);
  for (let index = words.length - 1; index >= 0; index -= 1)
    sum = ((sum << 5) - sum + (words[index] ?? 0)) | 0;
  return lengthMark(text) + (sum >>> 0).toString(36);
}
