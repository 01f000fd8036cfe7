import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';

import { Text } from '../display/text';
import { usePalette } from '../theme/use-palette';
import { useGuardedTouch } from './double-tap';
import { Pressable } from './pressable';
import type { RadioGroupProps } from './radio-group';

// From the slider's edge to the middle of its thumb at either end.
const THUMB_INSET = Platform.select({ ios: 14, android: 16, default: 10 });

/** A slider whose numbered stops can be tapped. It has no thumb until a value is chosen. */
export function StepSlider<Value>({
  label,
  options,
  value,
  colour,
  onChange,
}: RadioGroupProps<Value> & { colour: string }) {
  const { quiet, card } = usePalette();
  const { key, wrapperProps } = useGuardedTouch();
  const place = options.findIndex((option) => option.value === value);
  function slideTo(position: number) {
    const option = options[Math.round(position)];
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <View className="-my-2">
      {/* Keyboards and screen readers use the stops, which say the same. */}
      <View aria-hidden {...wrapperProps} style={{ paddingHorizontal: `${50 / options.length}%` }}>
        {/* The slider's own track would stick out past the first and last stops. */}
        <View className="-mb-6 mt-5 h-1 flex-row items-center justify-between bg-line">
          <View
            className="absolute left-0 h-1"
            style={{
              width: `${(100 * Math.max(0, place)) / (options.length - 1)}%`,
              backgroundColor: colour,
            }}
          />
          {options.map((option, index) => (
            <View
              key={option.label}
              className="-mx-1.5 h-3 w-3 rounded-full border-2"
              style={
                index <= place
                  ? { borderColor: colour, backgroundColor: colour }
                  : { borderColor: quiet, backgroundColor: card }
              }
            />
          ))}
        </View>
        <Slider
          key={key}
          style={{ height: 44, marginHorizontal: -THUMB_INSET }}
          minimumValue={0}
          maximumValue={options.length - 1}
          step={1}
          value={Math.max(0, place)}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={place < 0 ? 'transparent' : colour}
          onValueChange={slideTo}
          onSlidingComplete={slideTo}
        />
      </View>
      <View role="radiogroup" aria-label={label} className="-mt-3 flex-row">
        {options.map((option, index) => (
          <Pressable
            key={option.label}
            grow
            role="radio"
            aria-checked={index === place}
            aria-label={option.spoken}
            onPress={() => onChange(option.value)}
            className="items-center justify-center"
          >
            <Text variant={index === place ? 'amount' : 'control'} tone={index === place ? 'ink' : 'quiet'}>
              {option.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
