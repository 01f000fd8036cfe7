import { randomLife } from '@dev/random-life';

import { weekFor } from '../week/open-weeks';
import { evidenceText } from '../wording/evidence';
import { sumOf } from './arithmetic';
import { weekRecordSchema } from './entities';
import { activeAreas, allWeeks, entriesOf } from './records';

test.each(Array.from({ length: 30 }, (_, seed) => seed))(
  'life %i never loses a minute, and has one week active or in review',
  (seed) => {
    let weeks;
    for (const { records, loggedMin } of randomLife(seed, 300)) {
      weeks = allWeeks(records);
      expect({
        loggedMin: sumOf(
          weeks.flatMap((week) => week.timeLogs),
          (log) => log.minutes,
        ),
        open: weeks.filter((week) => ['active', 'in_review'].includes(week.state)).map((week) => week.id),
        overlaps: weeks.some((week, index) => index > 0 && week.startDate <= weeks[index - 1].endDate),
        misfiled: weeks.some((week) =>
          entriesOf(week).some(
            ({ item }) =>
              item.weekId !== week.id ||
              item.date > week.endDate ||
              (week.state !== 'closed' && weekFor(records, item.date) !== week),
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
