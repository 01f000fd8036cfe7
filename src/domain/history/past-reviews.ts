import type { Review, ReviewArea } from '../model/entities';
import { remember } from '../model/memoize';
import { rowFor, type Records } from '../model/records';

/** Completed reviews, newest first. */
export const pastReviews = remember((closed: Records['closed']): Review[] =>
  closed.flatMap((week) => week.review ?? []).reverse(),
);

export const lastVerdict = ({ closed }: Pick<Records, 'closed'>, areaId: string): ReviewArea | undefined =>
  rowFor(pastReviews(closed)[0]?.perAreaJson, areaId);
