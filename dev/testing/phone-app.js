import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { clearMessage } from '@/components/overlays/messages';
import { noonOf } from '@/domain/model/calendar';
import { freshSettings } from '@/domain/model/records';
import { useApp } from '@/state/store';
import { DocumentStore } from '@/storage/document-store';

beforeEach(() => {
  setupAllComponents();
  registerCSS(readFileSync('.builds/phone.css', 'utf8'), { inlineRem: 16 });
});

const onDisk = () => new DocumentStore(AsyncStorage, randomUUID);

/** Lets animations, dialogs and saves finish. */
export const settle = (ms = 800) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the real routes on whatever is stored, as after a kill. */
export async function relaunch(today = '2027-01-07', initialUrl = '/') {
  if (!screen.isDetached) screen.unmount();
  clearMessage();
  useApp.setState(useApp.getInitialState(), true);
  renderRouter('./app', { initialUrl });
  jest.setSystemTime(noonOf(today));
  await settle();
}

export async function launch({ records, settings, today, path } = {}) {
  await AsyncStorage.clear();
  if (records) await onDisk().replace({ records, settings: { ...freshSettings(randomUUID()), ...settings } });
  await relaunch(today, path);
}

/** Brings the app back to the front at a local time, such as `2027-01-08T00:02`. */
export async function resume(at = Date.now()) {
  jest.setSystemTime(new Date(at));
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([event], call) => event === 'change' && !results[call].value.remove.mock.lastCall,
  );
  act(() => listening.forEach(([, listener]) => listener('active')));
  await settle();
}

/** Android's back button. */
export async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

export const saved = async () => (await onDisk().load()).value.document;

export const button = (name) => screen.getByRole('button', { name });

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await settle();
    // Once more for timers that were set by what has just been drawn.
    await settle();
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Picks one option in each group whose label matches. */
export async function choose(groups, ...options) {
  for (const [place, option] of options.entries()) {
    const group = screen.getAllByLabelText(groups).filter(({ props }) => props.role === 'radiogroup')[place];
    fireEvent.press(within(group).getByRole('radio', { name: new RegExp(`^${option}`) }));
    await settle();
  }
}
