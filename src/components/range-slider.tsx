import Slider from '@react-native-community/slider';

import { usePalette } from './theme/use-palette';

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
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value ?? min}
      aria-valuetext={spokenValue}
      style={{ flexGrow: 1, flexShrink: 1, width: 44, height: 44 }}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value ?? min}
      tapToSeek
      minimumTrackTintColor={value === undefined ? line : colour}
      maximumTrackTintColor={line}
      thumbTintColor={value === undefined ? line : colour}
      onValueChange={report}
      onSlidingComplete={report}
    />
  );
}
