import { spanText } from '../format/days';
import { listText } from '../format/text';
import type { Day, Span } from '../model/calendar';
import { refuse } from '../model/result';

/** What damaged storage has cost. With nothing listed, the records were put back together and seem whole. */
export type Damage = {
  missing: Span[];
  /** Weeks that come from an older copy, or that changed in storage. */
  doubtful: Span[];
  /** The same for the goal, areas and settings. What is missing has a stand-in. */
  head?: 'missing' | 'doubtful';
};

export const UNREADABLE = refuse('Your records could not be read from this phone’s storage.');
export const FROM_NEWER_APP = refuse('Your records were saved by a newer Weekvane. Please update the app.');

const MAX_SPANS_NAMED = 3;

/** While this is so nothing is saved, since the next launch may read everything. */
export const isLoss = (damage?: Damage): boolean =>
  !!damage && (damage.missing.length > 0 || damage.doubtful.length > 0 || !!damage.head);

function spansText(spans: Span[], today: Day): string {
  const [first] = spans;
  return first && spans.length > MAX_SPANS_NAMED
    ? `parts of ${spanText({ ...first, endDate: (spans.at(-1) ?? first).endDate }, today)}`
    : listText(spans.map((span) => spanText(span, today)));
}

export const lossText = ({ missing, doubtful, head }: Damage, today: Day): string =>
  [
    missing.length > 0 && `Your records for ${spansText(missing, today)} could not be read.`,
    doubtful.length > 0 && `Your records for ${spansText(doubtful, today)} may not be as you left them.`,
    head === 'missing' && 'The name of your goal or of a focus area could not be read.',
    head === 'doubtful' && 'Your goal, focus areas or settings may not be as you left them.',
  ]
    .filter(Boolean)
    .join(' ');
