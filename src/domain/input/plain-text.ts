/** Far longer than any number or duration, and short enough to refuse a stray paste at once. */
export const MAX_TYPED_LENGTH = 100;

// Arabic-Indic, Persian, Devanagari, Bengali, Thai and Burmese digits each run from their zero to nine.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function latinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Typed or pasted text with other keyboards' digits, marks and spaces made plain. */
export const plainText = (text: string): string =>
  text
    // Only the full-width block: normalising everything would turn 10² into 102.
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u0660-\u1049]/g, latinDigit)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[`\u00b4\u02bc\u066c\u2018\u2019\u2032]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

export const collapseSpaces = (text: string): string => text.replace(/[\s\u200b]+/g, ' ').trim();
