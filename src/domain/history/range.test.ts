import { Story } from '@dev/story';

import { addArea } from '../goal/areas';
import { rangeAreas } from './range';
import { recentSlots } from './timeline';

/** Closes a week with [minutes, impact] for each area. */
function live(story, ...areas) {
  story.on(story.records.open.endDate);
  areas.forEach(([minutes], place) => story.log(place, minutes));
  story.decide();
  areas.forEach(([, impact], place) => story.answer(place, { impact }));
  return story.confirm();
}
const rowsOf = ({ records }) => rangeAreas(records, recentSlots(records.closed, 12));

test('an area that took clearly more time than a better-rated one is pointed out', () => {
  const story = live(Story.setUp('2027-01-04'), [300, 2], [140, 5], [160, 3]);
  expect(
    rowsOf(story).map(({ share, meanImpact, ratedHigher }) => [share, meanImpact, ratedHigher?.name]),
  ).toEqual([
    [0.5, 2, 'Referral asks'],
    [140 / 600, 5, undefined],
    [160 / 600, 3, undefined],
  ]);
});

test('an area added late is compared over its own weeks', () => {
  const story = live(Story.setUp('2027-01-04'), [120, 2], [120, 2], [120, 2]);
  live(
    story.do(addArea, { name: 'Events', hypothesis: '', starting: 'now' }),
    [120, 2],
    [120, 2],
    [120, 2],
    [120, 5],
  );
  expect(rowsOf(story).map(({ ratedHigher }) => ratedHigher)).toEqual(Array(4).fill(undefined));
});
