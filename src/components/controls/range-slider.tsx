import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { clamp } from '@/domain/model/arithmetic';

import { usePalette } from '../theme/use-palette';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  label: string;
  /** With no value the track is bare, so that unanswered does not look like the lowest answer. */
  value: number | undefined;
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
  const report = (slid: number) => slid !== value && onChange(Math.round(slid));
  const tint = value === undefined ? line : colour;
  // VoiceOver cannot adjust the library's own view, so this one speaks for it.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value ?? min}
      aria-valuetext={spokenValue}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        report(
          value === undefined
            ? min
            : clamp(value + (actionName === 'increment' ? step : -step), { min, max }),
        )
      }
      className="flex-1"
    >
      <View aria-hidden>
        <Slider
          style={{ height: 44 }}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value ?? min}
          tapToSeek
          minimumTrackTintColor={tint}
          maximumTrackTintColor={line}
          thumbTintColor={tint}
          onValueChange={report}
          onSlidingComplete={report}
        />
      </View>
    </View>
  );
}
