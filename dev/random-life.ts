import { confirmNextWeek } from '@/domain/confirm/close-week';
import { reopenReview } from '@/domain/confirm/reopen';
import { returnToToday } from '@/domain/confirm/return-to-today';
import { addArea, editArea, reactivateArea, withdrawArea } from '@/domain/goal/areas';
import { removeArea } from '@/domain/goal/remove-area';
import { tickAction } from '@/domain/history/actions';
import { shiftDay, type Day } from '@/domain/model/calendar';
import { CHECKS, DECISIONS, IMPACTS, REVIEW_STEPS, TEST_LENGTHS, WEEKDAYS } from '@/domain/model/options';
import { activeAreas, allWeeks, type Records } from '@/domain/model/records';
import { choosePlan, editComparedPlan } from '@/domain/plan/comparison';
import { editNextPlan, fitNextPlan } from '@/domain/plan/edits';
import { takeBudgetOffer, takeOffer } from '@/domain/plan/offers';
import { planArea } from '@/domain/plan/open-plan';
import { setNextBudget } from '@/domain/plan/short-week';
import { answerArea } from '@/domain/review/answering';
import { receiveDraft, setDraftApplied } from '@/domain/review/draft';
import { takeHints } from '@/domain/review/hints';
import { goToStep } from '@/domain/review/progress';
import { otherWeeksToReview, startReview } from '@/domain/review/start';
import { deleteEntry, saveChangeNote, saveLog, saveOutcome } from '@/domain/week/entries';

import { seededRandom } from './seeded-random';
import { Story } from './story';

const TEXTS = ['Plain', 'Said "no", twice\nCafé ☕🙂', '<b>bold</b> & \\ =SUM(A1)', '日本語のメモ'];

/** Any command on any day, allowed or not. After each, yields the records and the minutes that they must hold. */
export function* randomLife(
  seed: number,
  steps: number,
): Generator<{ records: Records; today: Day; loggedMin: number }> {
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
      testWeeks: pick(TEST_LENGTHS),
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
  // A clock that is set a year ahead, and put right some steps later.
  let daysAhead = 0;
  function changeClock() {
    story.on(shiftDay(story.today, daysAhead ? -daysAhead : 365));
    daysAhead = daysAhead ? 0 : 365;
    if (chance(0.7)) story.try(returnToToday, undefined);
  }
  const confirm = () => story.try(confirmNextWeek, undefined);

  const moves = [
    ...[log, log, log, log, passTime, passTime, passTime, answerAll, answerAll, confirm, confirm, deleteLog],
    () => story.try(saveOutcome, { value: below(2000) / 10 - 50, date: date() }),
    () => story.try(saveChangeNote, { text: pick(TEXTS), date: date(), areaId: pick([undefined, areaId()]) }),
    () => story.try(addArea, { name: `Area ${below(12)}`, hypothesis: pick(TEXTS), starting: starting() }),
    () => story.try(editArea, { areaId: areaId(), name: `Area ${below(12)}`, hypothesis: pick(TEXTS) }),
    () => story.try(reactivateArea, { areaId: areaId(), starting: starting() }),
    () => story.try(pick([withdrawArea, removeArea, takeOffer]), areaId()),
    () => story.try(reopenReview, undefined),
    () => (daysAhead || chance(0.3)) && changeClock(),
    () =>
      story.try(startReview, pick([undefined, ...otherWeeksToReview(story.records, story.today)])?.startDate),
    () => story.try(tickAction, { areaId: areaId(), isDone: chance(0.7) }),
    () => story.try(setNextBudget, pick([240, story.records.goal.weeklyBudgetMin])),
    () => story.try(pick([planArea, editNextPlan]), { areaId: areaId(), plannedMin: below(7000) }),
    () => story.try(pick([takeHints, fitNextPlan, takeBudgetOffer]), undefined),
    () => story.try(goToStep, pick(REVIEW_STEPS)),
    () =>
      story.try(receiveDraft, {
        areas: verdicts().map((row) => ({ ...row, aiSuggested: true })),
        summary: pick(TEXTS),
      }),
    () => story.try(setDraftApplied, chance(0.5)),
    () => story.try(editComparedPlan, { name: 'B', areaId: areaId(), plannedMin: below(300) }),
    () => story.try(choosePlan, pick(['A', 'B'] as const)),
    () =>
      story.changeGoal({ weekStartDay: pick(WEEKDAYS), weeklyBudgetMin: 60 + 15 * below(100) }, chance(0.2)),
  ];
  for (let step = 0; step < steps; step += 1) {
    pick(moves)();
    yield { records: story.records, today: story.today, loggedMin };
  }
}
