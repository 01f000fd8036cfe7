import type { Review, ReviewArea } from '../model/entities';
import { memoize } from '../model/memoize';
import { rowFor, type Records } from '../model/records';

/** Completed reviews, newest first. */
export const pastReviews = memoize((closed: Records['closed']): Review[] =>
  closed.flatMap((week) => week.review ?? []).reverse(),
);

export const lastVerdict = ({ closed }: Pick<Records, 'closed'>, areaId: string): ReviewArea | undefined =>
  rowFor(pastReviews(closed)[0]?.perAreaJson, areaId);
