// No record lies deeper. The limit keeps junk from overflowing the stack or stalling a scan.
export const MAX_DEPTH = 8;

const STRING = /"[^"\\]*(?:\\.[^"\\]*)*"/g;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const isObject = (json: unknown): json is Record<string, unknown> =>
  typeof json === 'object' && json !== null && !Array.isArray(json);

/** The text from a brace to its match, or nothing. */
function objectAt(text: string, start: number): string {
  const tokens = new RegExp(`${STRING.source}|[{}]`, 'g');
  tokens.lastIndex = start;
  let depth = 0;
  for (let token = tokens.exec(text); token && depth <= MAX_DEPTH; token = tokens.exec(text)) {
    depth += Number(token[0] === '{') - Number(token[0] === '}');
    if (depth === 0) return text.slice(start, tokens.lastIndex);
  }
  return '';
}

/** The objects in a JSON list, however damaged. Each stretch that cannot be read gives one `undefined`. */
export function objectsIn(text: string): unknown[] {
  const whole = parseJson(text);
  const items = Array.isArray(whole) ? whole.flat() : [];
  if (items.length > 0) return items;

  const found: unknown[] = [];
  let end = 0;
  for (const { index } of text.matchAll(/\{"\w+":/g)) {
    const object = index < end ? '' : objectAt(text, index);
    const json = object && parseJson(object);
    if (!json) continue;
    if (text.slice(end, index) !== (end === 0 ? '[' : ',')) found.push(undefined);
    found.push(json);
    end = index + object.length;
  }
  return end > 0 && text.slice(end) === ']' ? found : [...found, undefined];
}

// Parsing takes memory for each field, and about three times as much for an object, a list or an item of one.
const WEIGHTS = Object.entries({ ':': -2, ',': 3, '{': 3, '[': 3 });
// Twice that of 50 MB of real records, which leaves room for a file with shorter ids.
const MAX_WEIGHT = 4_500_000;

function isOverweight(text: string): boolean {
  let total = 0;
  for (const [mark, weight] of WEIGHTS) {
    for (let at = text.indexOf(mark); at >= 0 && total <= MAX_WEIGHT; at = text.indexOf(mark, at + 1))
      total += weight;
  }
  return total > MAX_WEIGHT;
}

// No smaller text can hold enough values to matter, so the usual backup is spared the count.
const ALWAYS_FITS_LENGTH = 5_000_000;

/** Whether parsing would take more memory than a phone has. Marks inside the user's own words do not count. */
export const hasTooManyValues = (text: string): boolean =>
  text.length > ALWAYS_FITS_LENGTH && isOverweight(text) && isOverweight(text.replace(STRING, ''));
