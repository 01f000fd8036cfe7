import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RangeSlider } from '@/components/controls/range-slider';
import { AreaName } from '@/components/display/area-name';
import { useTextScale } from '@/components/theme/text-scale';
import { spokenTime } from '@/domain/format/durations';
import type { FocusArea, PlanLine } from '@/domain/model/entities';
import { GRID_MINUTES } from '@/domain/model/limits';
import type { Command } from '@/domain/model/records';

import { dispatch } from '../common/dispatch';
import { MinutesInput, MinutesNote, MinutesStepper, useMinutesField } from './minutes-field';

const FIELD_WIDTH = 82;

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
  const container = useRef<View>(null);
  const field = useMinutesField({
    subject: area.name,
    minutes: plannedMin,
    budgetMin,
    container,
    onChange: (minutes) => dispatch(plan, { areaId: area.id, plannedMin: minutes }),
  });

  // An edit shortens the explanation, which must not pull the stepper or slider from under the finger.
  const note = useRef<View>(null);
  const [noteHeight, setNoteHeight] = useState<number>();
  function holdNoteHeight() {
    if (!field.hint) setNoteHeight(note.current?.getBoundingClientRect().height);
    return false;
  }

  return (
    <View ref={container} role="group" aria-label={area.name} className="gap-1.5 py-3">
      <AreaName area={area}>
        {badge}
        <View style={{ width: FIELD_WIDTH * useTextScale() }}>
          <MinutesInput field={field} />
        </View>
      </AreaName>
      <View ref={note} className="gap-1.5" style={{ minHeight: noteHeight }}>
        <MinutesNote field={field} hint={explanation} />
      </View>
      <View className="flex-row items-center gap-3" onStartShouldSetResponderCapture={holdNoteHeight}>
        <MinutesStepper field={field} direction={-1} />
        <RangeSlider
          label={`Share of the week for ${area.name}`}
          value={Math.min(plannedMin, budgetMin)}
          spokenValue={spokenTime(plannedMin)}
          range={{ min: 0, max: budgetMin, step: GRID_MINUTES }}
          colour={area.colour}
          onChange={field.set}
        />
        <MinutesStepper field={field} direction={1} />
      </View>
      {children}
    </View>
  );
}
