import { timeText } from '@/domain/format/durations';
import { sumOf } from '@/domain/model/arithmetic';
import type { Span } from '@/domain/model/calendar';
import type { AreaTime } from '@/domain/week/totals';

import { CHART_HEIGHTS } from '../heights';
import { columnMiddle, overlaps, placeLabels, textWidth, weekLabels } from './labels';

const height = CHART_HEIGHTS.stackedTime;
export const TIME_FLOOR = height - 24;
// Room for a label of two lines.
const TOP = 30;

/** A week with no `times` was missed. */
export type TimeColumn = Span & { times?: AreaTime[] };

const totalOf = (times: AreaTime[] = []) => sumOf(times, (time) => time.loggedMin);

export function timeLayout(weeks: TimeColumn[], width: number) {
  const step = width / weeks.length;
  const barWidth = Math.min(40, step * 0.68);
  const totals = weeks.map(({ times }) => totalOf(times));
  const level = (minutes: number) => TIME_FLOOR - (minutes / Math.max(1, ...totals)) * (TIME_FLOOR - TOP);
  const columns = weeks.flatMap(({ times }, index) =>
    times ? { times, x: columnMiddle(width, weeks.length, index) } : [],
  );

  const blocks = columns.flatMap(({ times, x }) =>
    times.flatMap(({ area, loggedMin }, index) => {
      const belowMin = totalOf(times.slice(0, index));
      const box = {
        left: x - barWidth / 2,
        right: x + barWidth / 2,
        top: level(belowMin + loggedMin),
        bottom: level(belowMin),
      };
      return loggedMin > 0 ? { ...box, x, area } : [];
    }),
  );

  // A total is never rounded. In narrow columns its minutes go under its hours.
  const isNarrow = totals.some((minutes) => textWidth(timeText(minutes)) > step - 4);
  const choices = columns.map(({ times, x }) => {
    const text = timeText(totalOf(times));
    return [{ lines: isNarrow ? text.split(' ') : [text], x, y: level(totalOf(times)) - 6 }];
  });
  const labels = placeLabels(choices.reverse(), {
    width,
    gap: 1,
    isClear: (box) => !blocks.some((block) => overlaps(box, block)),
  });

  return { blocks, barWidth, labels: [...labels, ...weekLabels(weeks, width, height - 4)] };
}
