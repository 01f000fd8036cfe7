import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { clamp } from '@/domain/model/arithmetic';

import { usePalette } from '../theme/use-palette';
import { useGuardedTouch } from './double-tap';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  label: string;
  value: number;
  spokenValue: string;
  range: { min: number; max: number; step: number };
  colour: string;
  onChange: (value: number) => void;
};

export function RangeSlider({
  label,
  value,
  spokenValue,
  range: { min, max, step },
  colour,
  onChange,
}: Props) {
  const { line } = usePalette();
  const { key, wrapperProps } = useGuardedTouch();
  const report = (slid: number) => slid !== value && onChange(Math.round(slid));

  // VoiceOver cannot adjust the library's own view, so this one speaks for it.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={spokenValue}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        report(clamp(value + (actionName === 'increment' ? step : -step), { min, max }))
      }
      className="flex-1"
      {...wrapperProps}
    >
      <View aria-hidden>
        <Slider
          key={key}
          style={{ height: 44 }}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          tapToSeek
          minimumTrackTintColor={colour}
          maximumTrackTintColor={line}
          thumbTintColor={colour}
          onValueChange={report}
          onSlidingComplete={report}
        />
      </View>
    </View>
  );
}
