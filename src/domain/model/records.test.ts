import { randomLife } from '@dev/random-life';

import { entriesOf } from '../week/entries';
import { evidenceText } from '../wording/evidence';
import { sumOf } from './arithmetic';
import { activeAreas, allWeeks, weekRecordSchema } from './records';

test.each(Array.from({ length: 30 }, (_, seed) => seed))(
  'life %i never loses a minute, and has one open week',
  (seed) => {
    let weeks;
    for (const { records, loggedMin } of randomLife(seed, 300)) {
      weeks = allWeeks(records);
      expect({
        loggedMin: sumOf(
          weeks.flatMap((week) => week.timeLogs),
          (log) => log.minutes,
        ),
        open: weeks.filter((week) => week.state !== 'closed').map((week) => week.id),
        overlaps: weeks.some((week, index) => index > 0 && week.startDate <= weeks[index - 1].endDate),
        misfiled: weeks.some((week) =>
          entriesOf(week).some(
            ({ item }) => item.weekId !== week.id || (week !== records.open && item.date > week.endDate),
          ),
        ),
        hasOneToFiveAreas: [1, 2, 3, 4, 5].includes(activeAreas(records).length),
        canBeLoaded: weeks.slice(-2).every((week) => weekRecordSchema.safeParse(week).success),
      }).toEqual({
        loggedMin,
        open: [records.open.id],
        overlaps: false,
        misfiled: false,
        hasOneToFiveAreas: true,
        canBeLoaded: true,
      });
      expect(evidenceText(records)).not.toMatch(/NaN|Infinity|undefined|[-−]0(?![.\d])/);
    }
    expect(weeks.length).toBeGreaterThan(4);
  },
);
