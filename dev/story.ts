import { confirmNextWeek } from '@/domain/confirm/close-week';
import { reopenReview } from '@/domain/confirm/reopen';
import { editGoal } from '@/domain/goal/goal';
import { confirmFirstWeek, firstRecords } from '@/domain/goal/setup';
import { findTemplate, startingSetup } from '@/domain/goal/templates';
import { asTypedGoal, goalForm, type AreaInput, type GoalInput } from '@/domain/input/forms';
import { noonOf, type Day } from '@/domain/model/calendar';
import type { Decision } from '@/domain/model/entities';
import { activeAreas, type Command, type Now, type Records } from '@/domain/model/records';
import type { Result } from '@/domain/model/result';
import { answerArea } from '@/domain/review/answering';
import type { OwnAnswer } from '@/domain/review/answers';
import { startReview } from '@/domain/review/start';
import { saveLog, saveOutcome } from '@/domain/week/entries';
import { currentWeek } from '@/domain/week/open-weeks';

import { seededRandom, type Random } from './seeded-random';

const noonOn = (today: Day, random: Random): Now => ({
  today,
  instant: noonOf(today).toISOString(),
  newId: random.uuid,
});

/** Runs commands for one user on a clock that the test sets. Areas are named by their place. */
export class Story {
  constructor(
    public records: Records,
    public today: Day,
    private readonly random = seededRandom(`${today} ${records.open.id}`),
  ) {}

  /** The Sales template at 10 hours, planned 240, 240 and 120, with its first week confirmed. */
  static setUp(
    today: Day,
    { areas, ...changes }: Partial<GoalInput> & { areas?: AreaInput[] } = {},
    seed = 1,
  ): Story {
    const random = seededRandom(`ids ${seed}`);
    const sales = startingSetup(findTemplate('sales'));
    const input = {
      goal: { ...goalForm.parse(sales.goal), ...changes },
      areas: areas ?? sales.areas,
      roleTemplateId: 'sales',
    };
    return new Story(firstRecords(input, null, noonOn(today, random)), today, random).do(
      confirmFirstWeek,
      undefined,
    );
  }

  on(day: Day): this {
    this.today = day;
    return this;
  }

  try<Input>(command: Command<Input>, input: Input): Result<Records> {
    const result = command(this.records, input, noonOn(this.today, this.random));
    if (result.ok) this.records = result.value;
    return result;
  }

  do<Input>(command: Command<Input>, input: Input): this {
    const result = this.try(command, input);
    if (!result.ok) throw new Error(result.reason);
    return this;
  }

  areaId(place: number): string {
    return this.records.areas[place]?.id ?? '';
  }

  log(place: number, minutes: number, date = this.today): this {
    return this.do(saveLog, { areaId: this.areaId(place), minutes, date });
  }

  outcome(value: number, date = this.today): this {
    return this.do(saveOutcome, { value, date });
  }

  changeGoal(changes: Partial<GoalInput>, isNewMeasure = false): this {
    return this.do(editGoal, {
      goal: { ...goalForm.parse(asTypedGoal(this.records.goal)), ...changes },
      isNewMeasure,
    });
  }

  answer(place: number, given: OwnAnswer): this {
    return this.do(startReview, undefined).do(answerArea, { areaId: this.areaId(place), ...given });
  }

  /** Answers the review for each active area in turn. Any beyond the decisions given are kept. */
  decide(...decisions: Decision[]): this {
    this.do(startReview, undefined);
    activeAreas(this.records).forEach(({ id }, index) => {
      this.do(answerArea, {
        areaId: id,
        impact: 3,
        hypothesisCheck: 'partly',
        decision: decisions[index] ?? 'keep',
      });
    });
    return this;
  }

  /** Moves to the last day of the current week. */
  atWeekEnd(): this {
    return this.on(currentWeek(this.records, this.today).endDate);
  }

  reopen(): this {
    return this.do(reopenReview, undefined);
  }

  confirm(): this {
    return this.do(confirmNextWeek, undefined);
  }

  review(...decisions: Decision[]): this {
    return this.decide(...decisions).confirm();
  }
}
