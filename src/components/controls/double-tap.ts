import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

// The first half of a double tap often puts another control under the finger. The second half is then a stray tap,
// and does nothing. Only touches are judged, so keyboards and screen readers are never held up.

const DOUBLE_TAP_MS = 400;
/** How far a finger may drift between the two halves, in points. */
const DRIFT = 32;

type Touch = {
  control: object;
  label?: string;
  box: DOMRect;
  x: number;
  y: number;
  // The events' own times, which stay true when drawing the next screen delays their handling.
  downAt: number;
  upAt: number;
};

/** The last press that counted. One on a native view has no touch, and so no place. */
let last: { touch?: Touch; handledAt: number } = { handledAt: -Infinity };

const touchOf = ({ currentTarget, nativeEvent }: GestureResponderEvent, control: object): Touch => ({
  control,
  box: currentTarget.getBoundingClientRect(),
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  downAt: nativeEvent.timestamp,
  upAt: nativeEvent.timestamp,
});

// By more than rounding: neighbours may share an edge.
const overlaps = (a: DOMRect, b: DOMRect) =>
  Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > 1;

const isSoon = (gapMs: number) => gapMs >= 0 && gapMs <= DOUBLE_TAP_MS;

function isStray(second?: Touch): boolean {
  const first = last.touch;
  if (!first || !second) return isSoon(performance.now() - last.handledAt);
  // A control that now lies where the first one was cannot have been there then. A new label is a new job.
  const isNewHere =
    second.control === first.control ? second.label !== first.label : overlaps(first.box, second.box);
  return (
    isNewHere &&
    isSoon(second.downAt - first.upAt) &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DRIFT
  );
}

/** Whether a press counts. With no touch, as from the native snackbar, only the time can tell. */
export function acceptPress(touch?: Touch): boolean {
  if (isStray(touch)) return false;
  last = { touch, handledAt: performance.now() };
  return true;
}

/** Props for a pressable that ignores stray taps. One that is tapped repeatedly must keep its `label`. */
export function useGuardedPress(onPress: () => void, label?: string): ViewProps & { onPress: () => void } {
  const control = useRef<Touch>(undefined);
  return {
    onStartShouldSetResponderCapture: (event) => {
      control.current = touchOf(event, control);
      return false;
    },
    onResponderEnd: ({ nativeEvent }) => {
      if (control.current) control.current.upAt = nativeEvent.timestamp;
    },
    onPress: () => {
      const touch = control.current;
      control.current = undefined;
      if (!touch || acceptPress({ ...touch, label })) onPress();
    },
  };
}

/**
 * For a slider or text box, which handles its own touches. `wrapperProps` go on the view around it, and `key` on the
 * control: a stray tap changes the key, and the touch is dropped with the old view.
 */
export function useGuardedTouch(): { key: number; wrapperProps: ViewProps } {
  const control = useRef(undefined);
  const [key, setKey] = useState(0);
  function onStartShouldSetResponderCapture(event: GestureResponderEvent) {
    if (acceptPress(touchOf(event, control))) return false;
    setKey(key + 1);
    return true;
  }
  return { key, wrapperProps: { onStartShouldSetResponderCapture } };
}
