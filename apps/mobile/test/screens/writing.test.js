import { router } from 'expo-router';
import { fireEvent } from 'expo-router/testing-library';
import { speech } from '../devices';
import {
  act,
  button,
  launchJourney,
  press,
  records,
  screen,
  setAppState,
  type,
  wait,
} from './support/app';

async function openEditor() {
  await launchJourney();
  await press('Journal', 'New entry');
}

test('check 8: with the microphone denied there is no mic, and typing still saves', async () => {
  speech.permission = 'denied';
  await openEditor();
  expect(button('Dictate')).toBeNull();
  expect(screen.getByText('Dictation is off in Settings')).toBeOnTheScreen();
  await type('Entry', 'Typed instead');
  await press('Back');
  expect(await records('entries')).toMatchObject([{ body: 'Typed instead', dictated: false }]);
});

test('without on-device recognition, dictation says so and never listens', async () => {
  speech.onDevice = false;
  await openEditor();
  await press('Dictate');
  expect(screen.getByText("Voice input isn't available")).toBeOnTheScreen();
  expect(speech.listening).toBe(false);
});

test('dictation lands at the cursor, and leaving stops it and keeps the last words', async () => {
  await openEditor();
  await type('Entry', 'Today was hard');
  const selection = { start: 9, end: 9 };
  fireEvent(screen.getByLabelText('Entry'), 'selectionChange', { nativeEvent: { selection } });
  await press('Dictate');
  act(() => speech.say('not'));
  act(() => speech.hear('so'));
  await press('Back');
  expect(speech.listening).toBe(false);
  expect(await records('entries')).toMatchObject([
    { body: 'Today was not so hard', dictated: true },
  ]);
});

test('D3: going to the background saves at once', async () => {
  await openEditor();
  await type('Entry', 'Half a thought');
  expect(await records('entries')).toEqual([]);
  await setAppState('background');
  expect(await records('entries')).toMatchObject([{ body: 'Half a thought' }]);
});

test('a new entry that is emptied again leaves nothing', async () => {
  await openEditor();
  await type('Entry', 'Oh');
  await wait(400);
  expect(await records('entries')).toHaveLength(1);
  await type('Entry', ' ');
  await press('Back');
  expect(await records('entries')).toEqual([]);
});

test('check 6: a dictated letter is saved with its urge', async () => {
  await launchJourney();
  await press('I feel the urge', 'Intensity 4', 'Next');
  await wait(16_000);
  await press('Skip', 'Dictate');
  act(() => speech.hear('I am staying here'));
  await press('Next');
  expect(screen.getByTestId('urges-resisted')).toHaveTextContent('1');
  expect(await records('urges')).toMatchObject([{ intensity: 4 }]);
  expect(await records('entries')).toMatchObject([
    { type: 'letter', body: 'I am staying here', dictated: true },
  ]);
});

test("check 7: the system's way back asks first, and saves nothing", async () => {
  await launchJourney();
  await press('I feel the urge', 'Next');
  act(() => router.back());
  await wait(400);
  await press('Leave');
  expect(button('I feel the urge')).toBeOnTheScreen();
  expect(await records('urges')).toEqual([]);
});
