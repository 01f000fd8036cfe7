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

const reviewsByArea = memoize((closed: Records['closed']) => {
  const byArea = new Map<string, AreaReview[]>();
  for (const week of reviewedWeeks(closed)) {
    for (const verdict of week.review.perAreaJson) {
      const reviews = byArea.get(verdict.areaId) ?? [];
      reviews.push({ week, verdict });
      byArea.set(verdict.areaId, reviews);
    }
  }
  return byArea;
});

/** The reviews that rated an area, newest first. */
export const reviewsOfArea = ({ closed }: Pick<Records, 'closed'>, areaId: string): readonly AreaReview[] =>
  reviewsByArea(closed).get(areaId) ?? [];

/** The items up to the first that does not fit. */
export function leadingRun<Item>(items: readonly Item[], fits: (item: Item) => boolean): readonly Item[] {
  const end = items.findIndex((item) => !fits(item));
  return end < 0 ? items : items.slice(0, end);
}
