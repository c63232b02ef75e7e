import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Seed } from '../../data/seed';
import { system } from '../../devices';

export { act, screen };

export const NOW = Date.parse('2026-06-17T12:00:00Z');
export const DAY = 86_400_000;

/** Lets timers, promises and the renders that they cause run. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Starts the whole app on what is stored. */
export async function launch(now = NOW) {
  system.timeZone = 'UTC';
  renderRouter('./app');
  jest.setSystemTime(now);
  await wait();
}

export async function relaunch() {
  const now = Date.now();
  screen.unmount();
  await launch(now);
}

export async function launchJourney(fields, prepare = () => {}) {
  const seed = new Seed(NOW);
  const journey = seed.journey(fields);
  prepare(seed, journey);
  await AsyncStorage.multiSet(Object.entries(seed.values));
  await launch();
  return journey;
}

export const button = (name) => screen.queryByRole('button', { name });

export async function press(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await wait(400);
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function records(collection) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(`nc:${collection}:`),
  );
  return (await AsyncStorage.multiGet(keys)).flatMap(([, raw]) => JSON.parse(raw).data);
}

export async function setAppState(state) {
  act(() => system.setAppState(state));
  await wait();
}
