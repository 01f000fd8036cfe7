import Slider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry, View } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { Input } from '../fields/text-field';
import { Backdrop } from '../overlays/backdrop';
import { showMessage } from '../overlays/messages';
import { Button } from './button';
import { RangeSlider } from './range-slider';

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn(), dismiss: jest.fn() } }));

const HELD_MS = 90;
const pressed = [];

const show = (...controls) => screen.rerender(<View>{controls}</View>);
const button = (label, key = label) => <Button key={key} label={label} onPress={() => pressed.push(label)} />;

/** A finger on `target`, `gap` ms after the last one lifted. The control is 100 wide, starting at `left`. */
function touch(target, { gap = 1000, x = 95, left = 0, handledAfter = 0 } = {}) {
  const control = typeof target === 'string' ? screen.getByLabelText(target) : target;
  const isPressable = !!control.props.onResponderEnd;
  const event = () => ({
    currentTarget: { getBoundingClientRect: () => ({ left, right: left + 100, top: 0, bottom: 44 }) },
    nativeEvent: { pageX: x, pageY: 20, timestamp: performance.now() - handledAfter },
  });
  jest.advanceTimersByTime(gap + handledAfter);
  fireEvent(control, 'startShouldSetResponderCapture', event());
  jest.advanceTimersByTime(HELD_MS);
  if (!isPressable) return;
  fireEvent(control, 'responderEnd', event());
  fireEvent.press(control);
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  pressed.splice(0);
  render(<View />);
});

test.each([80, 200, 400])('a control that appears under the finger ignores a tap %d ms later', (gap) => {
  show(button('Delete all data'));
  touch('Delete all data');
  show(button('Delete for good'));
  touch('Delete for good', { gap, x: 80 });
  expect(pressed).toEqual(['Delete all data']);
  touch('Delete for good');
  expect(pressed).toEqual(['Delete all data', 'Delete for good']);
});

test('so does a row that moves up into its place', () => {
  show(button('Delete one'), button('Delete two'));
  touch('Delete one');
  show(button('Delete two'));
  touch('Delete two', { gap: 150 });
  expect(pressed).toEqual(['Delete one']);
});

test('so does the same button with a new job', () => {
  show(button('Choose focus areas', 'main'));
  touch('Choose focus areas');
  show(button('Plan the week', 'main'));
  touch('Plan the week', { gap: 150 });
  expect(pressed).toEqual(['Choose focus areas']);
});

test('so does a backdrop', () => {
  show(button('Log time'));
  touch('Log time');
  show(<Backdrop key="new" onPress={() => pressed.push('backdrop')} />);
  const backdrop = screen.UNSAFE_getAllByProps({ 'aria-hidden': true }).at(-1);
  touch(backdrop, { gap: 150 });
  expect(pressed).toEqual(['Log time']);
  touch(backdrop);
  expect(pressed).toEqual(['Log time', 'backdrop']);
});

test('the gap is the finger’s, however long the next screen took to draw', () => {
  show(button('Save'));
  touch('Save');
  show(button('Playbook'));
  touch('Playbook', { gap: 200, handledAfter: 900 });
  expect(pressed).toEqual(['Save']);
});

test.each([
  ['slider', () => screen.UNSAFE_getByType(Slider), <RangeSlider key="new" label="New" range={{ max: 9 }} />],
  ['text box', () => screen.getByLabelText('New'), <Input key="new" label="New" />],
])('a %s drops a stray touch along with its view, and keeps a meant one', (_, nativeView, control) => {
  show(button('Next'));
  touch('Next');
  show(control);
  const touched = nativeView();
  touch('New', { gap: 150 });
  const replacement = nativeView();
  touch('New');
  expect([replacement === touched, replacement === nativeView()]).toEqual([false, true]);
});

test('fast taps count on the same control, on its neighbour and elsewhere', () => {
  show(button('+15'), button('+30'));
  touch('+15');
  touch('+15', { gap: 60 });
  touch('+30', { gap: 60, x: 103, left: 100 });
  show(button('Done'));
  touch('Done', { gap: 60, x: 190, left: 100 });
  expect(pressed).toEqual(['+15', '+15', '+30', 'Done']);
});

test('a keyboard or screen reader is never held up', () => {
  show(button('Next'));
  touch('Next');
  show(button('Confirm'));
  touch('Confirm', { gap: 50 });
  fireEvent.press(screen.getByLabelText('Confirm'));
  expect(pressed).toEqual(['Next', 'Confirm']);
});

test('the native snackbar neither takes a stray tap nor lets one through', () => {
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'RNSnackbar' ? {} : get(name)));
  const tapUndo = () => Snackbar.show.mock.lastCall[0].action.onPress();
  show(button('Delete'));
  touch('Delete');
  showMessage('Deleted', { label: 'Undo', onPress: () => pressed.push('Undo') });
  tapUndo();
  expect(pressed).toEqual(['Delete']);
  expect(Snackbar.show).toHaveBeenCalledTimes(2);

  jest.advanceTimersByTime(1000);
  tapUndo();
  touch('Delete', { gap: 150 });
  expect(pressed).toEqual(['Delete', 'Undo']);
});
