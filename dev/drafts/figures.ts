import type { Briefing } from '../../supabase/functions/ai-draft/briefing';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DATE = new RegExp(
  `\\d{4}-\\d\\d-\\d\\d|\\d+(?:st|nd|rd|th)? ${MONTH}|\\b${MONTH} \\d+|\\d+月\\d+日`,
  'gi',
);
const FIGURE = /\d+h \d+m\b|\d+(?:\.\d+)?(?:%|[hm]\b)?/g;

// The instructions give these: the impact scale and a Test's cap.
const ALWAYS_KNOWN = ['1', '2', '3', '4', '5', '2h'];

/** The numbers, percentages and durations in a text, each in one spelling. Dates are left out. */
function figuresIn(text: string): string[] {
  const plain = text
    .replace(DATE, '')
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/\d+\.\d+/g, (decimal) => String(Number(decimal)))
    .replace(/(?<=\d) (h)ours?|(?<=\d) (m)inutes?/g, '$1$2');
  return plain.match(FIGURE) ?? [];
}

function knownFigures(value: unknown, key = ''): string[] {
  if (typeof value === 'number') return [`${Math.abs(value)}${key.startsWith('percent') ? '%' : ''}`];
  if (typeof value === 'string') return key === 'areaId' ? [] : figuresIn(value);
  return Object.entries(value ?? {}).flatMap(([name, inner]) => knownFigures(inner, name));
}

/** The figures in a text that are nowhere in the brief. It cannot tell whether a known one is used rightly. */
export function unknownFigures(text: string, briefing: Briefing): string[] {
  const { outcome } = briefing;
  const withUnit = knownFigures(outcome).map((figure) => figure + outcome.unit);
  const known = new Set([...ALWAYS_KNOWN, ...knownFigures(briefing), ...withUnit]);
  return figuresIn(text).filter((figure) => !known.has(figure));
}
