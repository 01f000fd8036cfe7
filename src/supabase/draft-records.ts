import { verdictIn } from '@/domain/history/playbook';
import type { Verdict } from '@/domain/model/entities';
import type { Records, WeekRecord } from '@/domain/model/records';
import { answerFor } from '@/domain/review/answers';
import { hasCurrentMeasure, outcomeOf } from '@/domain/week/outcome';
import { tookPart, weekTime } from '@/domain/week/totals';
import { MAX_NOTES_SENT, MAX_WEEKS_SENT, type DraftRecords } from '@contract/draft';

export type { DraftRecords };

/** Areas go out under short stand-in ids, which say nothing and which a model copies without fault. */
export const sentId = ({ areas }: Records, areaId: string): string =>
  `a${areas.findIndex(({ id }) => id === areaId) + 1}`;

/** All that leaves the phone for a draft or a summary of these weeks. Each field is named, so nothing else is sent. */
export function recordsToSend(records: Records, range: WeekRecord[]): DraftRecords {
  const { goal } = records;
  const weeks = range.slice(-MAX_WEEKS_SENT);
  const notes = weeks.flatMap((week) => week.changeNotes).slice(-MAX_NOTES_SENT);
  const areas = records.areas.filter((area) => weeks.some((week) => tookPart(week, area)));

  return {
    measure: {
      name: goal.measureName,
      unit: goal.measureUnit,
      target: goal.target,
      lowerIsBetter: goal.lowerIsBetter ?? false,
      resetsWeekly: goal.resetsWeekly ?? false,
    },
    areas: areas.map(({ id, name, hypothesis, status }) => ({
      id: sentId(records, id),
      name,
      hypothesis,
      active: status === 'active',
    })),
    weeks: weeks.map((week) => ({
      startDate: week.startDate,
      endDate: week.endDate,
      outcome: hasCurrentMeasure(goal, week) ? outcomeOf(week)?.value : undefined,
      areas: weekTime(records, week).map(({ area, plannedMin, loggedMin }) => {
        const { impact, hypothesisCheck, decision, action }: Partial<Verdict> =
          // Of the review under way, only the impact that the user has given is a record.
          week === records.open
            ? { impact: answerFor(records, area.id)?.own.impact }
            : (verdictIn(week, area) ?? {});
        return {
          areaId: sentId(records, area.id),
          plannedMin,
          loggedMin,
          impact,
          hypothesisCheck,
          decision,
          action,
        };
      }),
    })),
    changeNotes: notes.map(({ date, areaId, text }) => {
      const area = areas.find(({ id }) => id === areaId);
      return { date, areaId: area && sentId(records, area.id), text };
    }),
  };
}
