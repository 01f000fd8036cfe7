import { confirmNextWeek } from '@/domain/confirm/close-week';
import { addArea, hasRoom, reactivateArea, stoppedAreas } from '@/domain/goal/areas';
import { noonOf, shiftDay, weekContaining, type Day } from '@/domain/model/calendar';
import { CHECKS, IMPACTS } from '@/domain/model/options';
import { activeAreas, type Records } from '@/domain/model/records';
import { editNextPlan, fitNextPlan } from '@/domain/plan/edits';
import { continuing, nextPlan } from '@/domain/plan/next-plan';
import { answerArea } from '@/domain/review/answering';
import { answersOf, continuingCount } from '@/domain/review/answers';
import { hintFor } from '@/domain/review/hints';
import { startReview } from '@/domain/review/start';
import { saveChangeNote, saveLog, saveOutcome } from '@/domain/week/entries';

import { seededRandom, type Random } from './seeded-random';
import { Story } from './story';

const MORE_AREAS = [
  { name: 'Event follow-ups', hypothesis: 'People I met in person answer sooner.' },
  { name: 'Case studies', hypothesis: 'Proof from a similar company gets a yes.' },
];
const CHANGES = [
  'Tried a shorter first email',
  'Started asking right after onboarding calls',
  'Two days out of the office',
  'Moved outreach to the morning',
  'New pricing page went live',
];
const ACTIONS = [
  'Ask three customers for an intro',
  'Rewrite the opening line',
  'Block Tuesday morning for it',
  '',
];
const LOG_NOTES = [
  'Follow-ups from last week',
  'Worked through the new list',
  'Slow going, many interruptions',
];

function liveDay(story: Story, random: Random, logsPerWeek: number) {
  const { open, goal } = story.records;
  const date = story.today;
  const areaIds = activeAreas(story.records).map(({ id }) => id);
  // Each quarter hour planned is one ticket, so time roughly follows the plan.
  const tickets = open.allocations.flatMap(({ areaId, plannedMin }) =>
    Array<string>(Math.ceil(plannedMin / 15)).fill(areaId),
  );
  const usualMin = goal.weeklyBudgetMin / logsPerWeek;

  for (let left = Math.floor(logsPerWeek / 7 + random.next()); left > 0; left -= 1) {
    const minutes = Math.ceil((usualMin * random.pick([0.5, 0.5, 1, 1, 1.5])) / 5) * 5;
    const note = random.chance(0.2) ? random.pick(LOG_NOTES) : undefined;
    story.do(saveLog, { areaId: random.pick(tickets), minutes, date, note });
  }
  if (random.chance(0.2)) {
    story.do(saveChangeNote, {
      areaId: random.pick([undefined, ...areaIds]),
      text: random.pick(CHANGES),
      date,
    });
  }
}

/** Answers every question of the open week's review, without confirming it. */
function answerReview(story: Story, random: Random): void {
  story.do(startReview, undefined);
  for (const { id } of activeAreas(story.records)) {
    const given = {
      impact: random.pick(IMPACTS),
      hypothesisCheck: random.pick(CHECKS),
      action: random.pick(ACTIONS),
    };
    story.do(answerArea, { areaId: id, ...given });
  }
  for (const answer of answersOf(story.records)) {
    const hinted = hintFor(story.records, answer)?.decision;
    const decision = hinted === 'stop' && continuingCount(story.records) <= 2 ? 'test' : hinted;
    story.do(answerArea, { areaId: answer.area.id, decision });
  }
}

function planAndConfirm(story: Story, areaCount: number) {
  const [stopped] = stoppedAreas(story.records);
  const unused = MORE_AREAS.find(({ name }) => !story.records.areas.some((area) => area.name === name));
  if (continuingCount(story.records) < areaCount && hasRoom(story.records, 'nextWeek')) {
    if (unused) story.do(addArea, { ...unused, starting: 'nextWeek' });
    else if (stopped) story.do(reactivateArea, { areaId: stopped.id, starting: 'nextWeek' });
  }
  for (const { areaId, plannedMin } of continuing(nextPlan(story.records))) {
    if (plannedMin < 90) story.do(editNextPlan, { areaId, plannedMin: 105 });
  }
  story.do(fitNextPlan, undefined).do(confirmNextWeek, undefined);
}

export type HistoryShape = {
  today: Day;
  closedWeeks: number;
  seed?: number;
  logsPerWeek?: number;
  areaCount?: 3 | 4 | 5;
};

/** A made-up history, lived day by day through the app's own commands. The same seed gives the same records. */
export function sampleHistory({
  today,
  closedWeeks,
  seed = 1,
  logsPerWeek = 20,
  areaCount = 3,
}: HistoryShape): Records {
  const random = seededRandom(seed);
  const firstDay = shiftDay(weekContaining(today, 1).startDate, -7 * closedWeeks);
  const story = Story.setUp(firstDay, { baseline: 2, target: 12 + 4 * closedWeeks }, seed);
  for (const area of MORE_AREAS.slice(0, areaCount - 3)) story.do(addArea, { ...area, starting: 'now' });

  let meetings = 2;
  for (let day = firstDay; day <= today; day = shiftDay(day, 1)) {
    liveDay(story.on(day), random, logsPerWeek);
    if (noonOf(day).getDay() === 4) {
      meetings += random.pick([0, 1, 2, 3, 4, 5]);
      story.do(saveOutcome, { value: meetings, date: day });
    }
    if (day === story.records.open.endDate && day < today) {
      answerReview(story, random);
      planAndConfirm(story, areaCount);
    }
  }
  return story.records;
}
