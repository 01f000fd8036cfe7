import { confirmNextWeek } from '@/domain/confirm/close-week';
import { addArea, editArea, reactivateArea, withdrawArea } from '@/domain/goal/areas';
import { shiftDay } from '@/domain/model/calendar';
import { CHECKS, DECISIONS, IMPACTS, REVIEW_STEPS, WEEKDAYS } from '@/domain/model/entities';
import { activeAreas, allWeeks, type Records } from '@/domain/model/records';
import { choosePlan, stepComparedPlan } from '@/domain/plan/comparison';
import { editNextPlan, fitNextPlan } from '@/domain/plan/next-plan';
import { planArea } from '@/domain/plan/open-plan';
import { answerArea, goToStep, startReview } from '@/domain/review/answers';
import { receiveDraft, setDraftApplied } from '@/domain/review/draft';
import { takeHints } from '@/domain/review/hints';
import { deleteEntry, saveChangeNote, saveLog, saveOutcome } from '@/domain/week/entries';

import { seededRandom } from './seeded-random';
import { Story } from './story';

const TEXTS = ['Plain', 'Said "no", twice\nCafé ☕🙂', '<b>bold</b> & \\ =SUM(A1)', '日本語のメモ'];

/** Any command on any day, allowed or not. After each, yields the records and the minutes that they must hold. */
export function* randomLife(seed: number, steps: number): Generator<{ records: Records; loggedMin: number }> {
  const { pick, below, chance } = seededRandom(seed);
  const story = Story.setUp(shiftDay('2027-01-01', below(365)), { weekStartDay: pick(WEEKDAYS) }, seed);
  let loggedMin = 0;

  const areaId = () => pick(story.records.areas).id;
  const date = () => shiftDay(story.today, pick([0, 0, 0, -1, -3, -9, 1]));
  const starting = () => pick(['now', 'nextWeek'] as const);
  const verdicts = () =>
    activeAreas(story.records).map(({ id }) => ({
      areaId: id,
      impact: pick(IMPACTS),
      hypothesisCheck: pick(CHECKS),
      decision: pick(DECISIONS),
      action: pick(TEXTS),
    }));

  function log() {
    const minutes = 1 + below(960);
    if (story.try(saveLog, { areaId: areaId(), minutes, date: date(), note: pick(TEXTS) }).ok)
      loggedMin += minutes;
  }
  function deleteLog() {
    const item = pick([undefined, ...allWeeks(story.records).flatMap((week) => week.timeLogs)]);
    if (item && story.try(deleteEntry, { list: 'timeLogs', item }).ok) loggedMin -= item.minutes;
  }
  function answerAll() {
    story.try(startReview, undefined);
    for (const verdict of verdicts()) story.try(answerArea, verdict);
  }
  const passTime = () => story.on(shiftDay(story.today, pick([1, 1, 2, 3, 7, 25, -1, -10])));
  const confirm = () => story.try(confirmNextWeek, undefined);

  const moves = [
    ...[log, log, log, log, passTime, passTime, passTime, answerAll, answerAll, confirm, confirm, deleteLog],
    () => story.try(saveOutcome, { value: below(2000) / 10 - 50, date: date() }),
    () => story.try(saveChangeNote, { text: pick(TEXTS), date: date(), areaId: pick([undefined, areaId()]) }),
    () => story.try(addArea, { name: `Area ${below(12)}`, hypothesis: pick(TEXTS), starting: starting() }),
    () => story.try(editArea, { areaId: areaId(), name: `Area ${below(12)}`, hypothesis: pick(TEXTS) }),
    () => story.try(reactivateArea, { areaId: areaId(), starting: starting() }),
    () => story.try(withdrawArea, areaId()),
    () => story.try(pick([planArea, editNextPlan]), { areaId: areaId(), plannedMin: below(7000) }),
    () => story.try(pick([takeHints, fitNextPlan]), undefined),
    () => story.try(goToStep, pick(REVIEW_STEPS)),
    () =>
      story.try(receiveDraft, {
        areas: verdicts().map((row) => ({ ...row, aiSuggested: true })),
        summary: pick(TEXTS),
      }),
    () => story.try(setDraftApplied, chance(0.5)),
    () => story.try(stepComparedPlan, { name: 'B', areaId: areaId(), direction: pick([1, -1] as const) }),
    () => story.try(choosePlan, pick(['A', 'B'] as const)),
    () =>
      story.changeGoal({ weekStartDay: pick(WEEKDAYS), weeklyBudgetMin: 60 + 15 * below(100) }, chance(0.2)),
  ];
  for (let step = 0; step < steps; step += 1) {
    pick(moves)();
    yield { records: story.records, loggedMin };
  }
}
