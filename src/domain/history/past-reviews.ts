import type { Review, ReviewArea } from '../model/entities';
import { memoize } from '../model/memoize';
import { rowFor, type Records, type WeekRecord } from '../model/records';

export type ReviewedWeek = WeekRecord & { review: Review };
export type AreaReview = { week: ReviewedWeek; verdict: ReviewArea };

/** Newest first. */
export const reviewedWeeks = memoize((closed: Records['closed']): ReviewedWeek[] =>
  closed.filter((week): week is ReviewedWeek => week.review !== undefined).reverse(),
);

/** Completed reviews, newest first. */
export const pastReviews = memoize((closed: Records['closed']): Review[] =>
  reviewedWeeks(closed).map((week) => week.review),
);

export const lastVerdict = ({ closed }: Pick<Records, 'closed'>, areaId: string): ReviewArea | undefined =>
  rowFor(pastReviews(closed)[0]?.perAreaJson, areaId);

/** The reviews that rated an area, newest first. */
export const reviewsOfArea = ({ closed }: Pick<Records, 'closed'>, areaId: string): AreaReview[] =>
  reviewedWeeks(closed).flatMap((week) => {
    const verdict = rowFor(week.review.perAreaJson, areaId);
    return verdict ? { week, verdict } : [];
  });

/** The items up to the first that does not fit. */
export function leadingRun<Item>(items: Item[], fits: (item: Item) => boolean): Item[] {
  const end = items.findIndex((item) => !fits(item));
  return end < 0 ? items : items.slice(0, end);
}
