import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { announce } from '@/components/accessibility/assistive';
import { IconButton } from '@/components/controls/button';
import { RangeSlider } from '@/components/controls/range-slider';
import { AreaName } from '@/components/display/area-name';
import { FieldNote, Input, KEYPADS } from '@/components/fields/text-field';
import { useTextScale } from '@/components/theme/text-scale';
import { spokenTime, timeText } from '@/domain/format/durations';
import { PLAN_FIELD, readDuration } from '@/domain/input/duration-reader';
import type { FocusArea, PlanLine } from '@/domain/model/entities';
import { GRID_MINUTES } from '@/domain/model/limits';
import type { Command } from '@/domain/model/records';
import type { Result } from '@/domain/model/result';
import { stepOnGrid } from '@/domain/plan/allocation';

import { dispatch } from '../common/dispatch';

const FIELD_WIDTH = 82;

const hintOf = (typed: Result<number>) => (typed.ok ? spokenTime(typed.value) : typed.reason);

type Typing = { text: string; startedFromMin: number; gaveMin: number; isDone?: boolean };

type Props = {
  area: FocusArea;
  plannedMin: number;
  budgetMin: number;
  /** The command that sets this plan's minutes. */
  plan: Command<PlanLine>;
  explanation?: string;
  badge?: ReactNode;
  children?: ReactNode;
};

/** One area's minutes, by slider, stepper or typing. */
export function MinutesEditor({ area, plannedMin, budgetMin, plan, explanation, badge, children }: Props) {
  const [lastTyping, setTyping] = useState<Typing>();
  // The text stands only until something else changes the minutes.
  const typing = lastTyping?.gaveMin === plannedMin ? lastTyping : undefined;
  const typed = typing && readDuration(typing.text, PLAN_FIELD);
  const error =
    typing?.isDone && typed?.ok === false ? `${typed.reason} Still ${timeText(plannedMin)}.` : undefined;

  function set(minutes: number) {
    setTyping(undefined);
    dispatch(plan, { areaId: area.id, plannedMin: minutes });
  }

  function step(direction: 1 | -1) {
    const minutes = Math.min(stepOnGrid(plannedMin, direction), PLAN_FIELD.max);
    set(minutes);
    announce(spokenTime(minutes));
  }

  // Each keystroke counts at once, since on a phone a tap on Confirm does not blur the field.
  function type(text: string) {
    const startedFromMin = typing?.startedFromMin ?? plannedMin;
    const read = readDuration(text, PLAN_FIELD);
    const gaveMin = read.ok ? read.value : startedFromMin;
    setTyping({ text, startedFromMin, gaveMin });
    dispatch(plan, { areaId: area.id, plannedMin: gaveMin });
  }

  return (
    <View role="group" aria-label={area.name} className="gap-1.5 py-3">
      <AreaName area={area}>
        {badge}
        <View style={{ width: FIELD_WIDTH * useTextScale() }}>
          <Input
            isNumeric
            selectTextOnFocus
            label={`Time for ${area.name}`}
            value={typing?.text ?? timeText(plannedMin)}
            isInvalid={!!error}
            onChangeText={type}
            onBlur={() => setTyping(typing && typed?.ok === false ? { ...typing, isDone: true } : undefined)}
            {...KEYPADS.time}
          />
        </View>
      </AreaName>
      <FieldNote error={error} hint={typed ? hintOf(typed) : explanation} />
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="minus"
          label={`Less time for ${area.name}`}
          disabled={plannedMin === 0}
          onPress={() => step(-1)}
        />
        <RangeSlider
          label={`Share of the week for ${area.name}`}
          value={Math.min(plannedMin, budgetMin)}
          spokenValue={spokenTime(plannedMin)}
          range={{ min: 0, max: budgetMin, step: GRID_MINUTES }}
          colour={area.colour}
          onChange={set}
        />
        <IconButton icon="plus" label={`More time for ${area.name}`} onPress={() => step(1)} />
      </View>
      {children}
    </View>
  );
}
