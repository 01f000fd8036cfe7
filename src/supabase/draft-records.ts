import { testIn } from '@/domain/history/tests';
import { earlierDay, lengthInDays, type Day } from '@/domain/model/calendar';
import type { ReviewArea } from '@/domain/model/entities';
import { openWeeks, rowFor, type Records, type WeekRecord } from '@/domain/model/records';
import { answerFor } from '@/domain/review/answers';
import { hasCurrentMeasure, outcomeOf } from '@/domain/week/outcome';
import { tookPart, weekTime } from '@/domain/week/totals';
import { MAX_NOTES_SENT, MAX_WEEKS_SENT, type DraftRecords } from '@contract/draft';

export type { DraftRecords };

/** Areas go out under short stand-in ids, which say nothing and which a model copies without fault. */
export const sentId = ({ areas }: Records, areaId: string): string =>
  `a${areas.findIndex(({ id }) => id === areaId) + 1}`;

/** The weeks that a draft reads. They end at the one in review. */
export const weeksToDraft = (records: Records): WeekRecord[] =>
  [...records.closed.slice(-MAX_WEEKS_SENT), ...openWeeks(records)].filter(
    ({ startDate }) => startDate <= records.open.startDate,
  );

function answersToSend(records: Records, week: WeekRecord, areaId: string) {
  const confirmed = week.state === 'closed' ? rowFor(week.review?.perAreaJson, areaId) : undefined;
  // Of the review under way, only what the user chose: an earlier draft is not a record.
  const given: Partial<ReviewArea> =
    (week === records.open ? answerFor(records, areaId)?.own : confirmed) ?? {};
  return {
    impact: given.impact,
    hypothesisCheck: given.hypothesisCheck,
    decision: given.decision,
    testWeeks: given.decision === 'test' ? given.testWeeks : undefined,
    action: given.action || undefined,
    actionDone: confirmed?.action ? (confirmed.actionDone ?? false) : undefined,
  };
}

function testToSend(records: Records, week: WeekRecord | undefined, areaId: string) {
  const test = week && testIn(records, week, areaId);
  if (!test || test.weekNumber < 1) return undefined;
  return {
    weeks: test.weeks,
    weekNumber: test.weekNumber,
    criterion: test.criterion,
    hasEnded: test.hasEnded,
  };
}

const daysGone = ({ startDate, endDate }: WeekRecord, today: Day) =>
  Math.max(0, lengthInDays({ startDate, endDate: earlierDay(endDate, today) }));

/** All that leaves the phone for a draft or a summary of these weeks. Each field is named, so nothing else is sent. */
export function recordsToSend(records: Records, range: WeekRecord[], today: Day): DraftRecords {
  const { goal, open } = records;
  const weeks = range.slice(-MAX_WEEKS_SENT);
  const notes = weeks.flatMap((week) => week.changeNotes).slice(-MAX_NOTES_SENT);
  const areas = records.areas.filter((area) =>
    weeks.some((week) => tookPart(week, area) || (week === open && answerFor(records, area.id))),
  );

  return {
    measure: {
      name: goal.measureName,
      unit: goal.measureUnit,
      target: goal.target,
      lowerIsBetter: goal.lowerIsBetter ?? false,
      resetsWeekly: goal.resetsWeekly ?? false,
    },
    areas: areas.map(({ id, name, hypothesis, delayWeeks }) => {
      const answer = answerFor(records, id);
      return {
        id: sentId(records, id),
        name,
        hypothesis: answer?.hypothesis ?? hypothesis,
        active: answer !== undefined,
        delayWeeks,
        test: testToSend(records, weeks.at(-1), id),
      };
    }),
    weeks: weeks.map((week) => ({
      startDate: week.startDate,
      endDate: week.endDate,
      daysGone: week === open ? daysGone(week, today) : undefined,
      outcome: hasCurrentMeasure(goal, week) ? outcomeOf(week)?.value : undefined,
      areas: weekTime(records, week).map(({ area, plannedMin, loggedMin }) => ({
        areaId: sentId(records, area.id),
        plannedMin,
        loggedMin,
        ...answersToSend(records, week, area.id),
      })),
    })),
    changeNotes: notes.map(({ date, areaId, text }) => {
      const area = areas.find(({ id }) => id === areaId);
      return { date, areaId: area && sentId(records, area.id), text };
    }),
  };
}
