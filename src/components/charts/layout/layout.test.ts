import { timeText } from '@/domain/format/durations';
import { shiftDay } from '@/domain/model/calendar';
import { seededRandom } from '@dev/seeded-random';

import { CHART_HEIGHTS } from '../heights';
import { boxOf } from './labels';
import { outcomeLayout } from './outcome-layout';
import { scatterLayout } from './scatter-layout';
import { timeLayout } from './time-layout';

// Inside a card at 320, 390 and 768 wide.
const WIDTHS = [254, 324, 494];

const spanOf = (week) => ({
  startDate: shiftDay('2026-10-26', 7 * week),
  endDate: shiftDay('2026-11-01', 7 * week),
});
const pointsOf = (values) => values.map((value, week) => ({ ...spanOf(week), value, noteCount: 0 }));
const columnsOf = (totals) =>
  totals.map((loggedMin, week) => ({
    ...spanOf(week),
    times: loggedMin === undefined ? undefined : [{ loggedMin }],
  }));

const textOf = ({ lines }) => lines.join(' ');
const isFigure = (label) => /^[-+−]?\$?[\d,.]+[kMBT]?%?$/.test(textOf(label));
const isTime = (label) => /^\d+[hm]/.test(textOf(label));

/** The number that a reader takes a label for. */
function read(label) {
  const [, sign, digits, scale] = /^([-+−]?)\$?([\d,.]+)([kMBT]?)/.exec(textOf(label));
  return Number(
    `${/[-−]/.test(sign) ? '-' : ''}${digits.replaceAll(',', '')}e${scale ? 3 * ' kMBT'.indexOf(scale) : 0}`,
  );
}

const holds = (box, { x, y }) => x > box.left && x < box.right && y > box.top && y < box.bottom;

/** Labels that leave the chart, or lie on another or on one of the `inked` points. */
function collisions(labels, width, height, inked = []) {
  const boxes = labels.map(boxOf);
  return labels.filter((_, place) => {
    const box = boxes[place];
    const meets = (other) =>
      Math.min(box.right, other.right) > Math.max(box.left, other.left) &&
      Math.min(box.bottom, other.bottom) > Math.max(box.top, other.top);
    const isOutside = box.left < -0.01 || box.right > width + 0.01 || box.top < 0 || box.bottom > height;
    return isOutside || boxes.slice(0, place).some(meets) || inked.some((point) => holds(box, point));
  });
}

/** Small, huge, negative, flat and gapped series, each with a unit, a width and perhaps a target. */
function sampleSeries(seed) {
  const random = seededRandom(seed);
  return Array.from({ length: 400 }, () => {
    const base = random.pick([0, 0.004, 7, -40, 900, 999_990, 1_200_500, -12_345_678.5, 9e11]);
    const step = random.pick([0, 0.001, 0.25, 1, 130, 1234, 500_000]);
    const climb = random.pick([0, 4, -4]);
    const valueAt = (week) => Number((base + step * (climb * week + random.below(9))).toFixed(3));
    const values = Array.from({ length: 2 + random.below(11) }, (_, week) =>
      week > 0 && random.chance(0.15) ? undefined : valueAt(week),
    );
    const recorded = values.filter((value) => value !== undefined);
    return {
      values,
      spread: Math.max(...recorded) - Math.min(...recorded),
      minutes: values.map((value) =>
        value === undefined ? undefined : random.below(random.pick([60, 600, 6000])),
      ),
      target: random.pick([undefined, 0, values[0], valueAt(values.length), base * 10]),
      unit: random.pick(['', '$', '%']),
      width: random.pick(WIDTHS),
    };
  });
}

describe('the outcome chart', () => {
  const layoutOf = (values, target, unit = '', width = 324) =>
    outcomeLayout({ points: pointsOf(values), unit, target }, width);

  test('keeps its labels off each other, the line and the target, and true to their dots', () => {
    for (const { values, spread, target, unit, width } of sampleSeries('outcome')) {
      const { dots, labels, targetLevel } = layoutOf(values, target, unit, width);
      const line = dots.flatMap((from, place) => {
        const to = dots[place + 1]?.index === from.index + 1 ? dots[place + 1] : from;
        return Array.from({ length: 50 }, (_, part) => ({
          x: from.x + ((to.x - from.x) * part) / 50,
          y: from.y + ((to.y - from.y) * part) / 50,
        }));
      });
      const dashes = labels.map(({ x }) => ({ x, y: targetLevel }));
      expect(collisions(labels, width, CHART_HEIGHTS.outcome, [...line, ...dashes])).toEqual([]);

      // A reader takes the bold label for the newest dot, one at the left edge for the oldest, and others by column.
      function valueMeant(label) {
        if (label.isStrong) return dots.at(-1).value;
        return values[boxOf(label).left < 0.01 ? 0 : Math.floor((label.x / width) * values.length)];
      }
      const readings = labels
        .filter(isFigure)
        .map((label) => ({ read: read(label), value: valueMeant(label) }));
      const isTrue = (one) =>
        Math.abs(one.read - one.value) <= spread / 50 &&
        readings.every((other) => Math.sign(one.read - other.read) === Math.sign(one.value - other.value));
      expect(readings.length).toBeGreaterThan(0);
      expect(readings.filter((reading) => !isTrue(reading))).toEqual([]);

      const levels = dots.map(({ y }) => y);
      expect(Math.max(...levels) - Math.min(...levels) > 40).toBe(spread > 0);
    }
  });

  test('is not flattened by a far target, and draws and names a near one', () => {
    const values = [900, 1100, 1500];
    expect(layoutOf(values, 10_000)).toMatchObject({
      dots: layoutOf(values).dots,
      targetLevel: undefined,
      namesTarget: false,
    });
    expect(layoutOf(values, 1550, '$').labels.map(textOf)).toEqual(
      expect.arrayContaining(['$900', '$1,100', '$1,500', 'Target $1,550']),
    );
  });

  test.each(WIDTHS)('tells three close millions apart at a width of %p', (width) => {
    const { labels } = layoutOf([1_200_500, 1_201_700, 1_204_900], 2_000_000, '$', width);
    expect(labels.filter(isFigure).map(textOf).sort()).toEqual(['$1,200,500', '$1,201,700', '$1,204,900']);
  });

  test('labels a dip from below', () => {
    const { dots, labels } = layoutOf([30, 31, 12, 30, 32, 33]);
    expect(labels.find((label) => textOf(label) === '12').y).toBeGreaterThan(dots[2].y);
  });
});

describe('the time chart', () => {
  test.each([8, 12])('gives exact totals over %p weeks', (count) => {
    const totals = Array.from({ length: count }, (_, week) => [25, 90, 150, 205][week % 4]);
    const labels = timeLayout(columnsOf(totals), 324).labels.filter(isTime);
    expect(labels.map(textOf).reverse()).toEqual(totals.map(timeText));
  });

  test('keeps its labels off each other and the bars, each over its own week', () => {
    for (const { minutes, width } of sampleSeries('time')) {
      const { labels, blocks } = timeLayout(columnsOf(minutes), width);
      const edges = blocks.flatMap(({ left, right, top, bottom }) =>
        Array.from({ length: 20 }, (_, part) => top + ((bottom - top) * part) / 20).flatMap((y) => [
          { x: left, y },
          { x: right, y },
        ]),
      );
      expect(collisions(labels, width, CHART_HEIGHTS.stackedTime, edges)).toEqual([]);
      const totals = labels.filter(isTime);
      expect(totals.map(textOf)).toEqual(
        totals.map(({ x }) => timeText(minutes[Math.floor((x / width) * minutes.length)])),
      );
    }
  });
});

test('the dot chart keeps its labels off each other and the dots, and names its highest and lowest change', () => {
  for (const { values, minutes, spread, unit, width } of sampleSeries('dots')) {
    const pairs = values.flatMap((change, week) =>
      change === undefined ? [] : { change, minutes: minutes[week] },
    );
    const { labels, dots } = scatterLayout({ pairs, unit, showsTrend: false }, width);
    expect(collisions(labels, width, CHART_HEIGHTS.scatter, dots)).toEqual([]);

    const changes = pairs.map(({ change }) => change);
    const ends = [...new Set([Math.min(...changes), Math.max(...changes)])];
    const errors = labels.filter(isFigure).map((label, end) => Math.abs(read(label) - ends[end]));
    expect(errors.map((error) => error <= spread / 50)).toEqual(ends.map(() => true));
  }
});
