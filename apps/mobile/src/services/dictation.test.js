import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { speech, system } from '../../test/devices';
import { useDictation } from './dictation';

async function mount() {
  const texts = [];
  const onUnavailable = jest.fn();
  const hook = renderHook(() =>
    useDictation({ onText: (text) => texts.push(text), onUnavailable }),
  );
  await act(async () => {});
  const toggle = () => act(async () => hook.result.current.toggle());
  return { ...hook, texts, onUnavailable, toggle };
}

async function listening() {
  const dictation = await mount();
  await dictation.toggle();
  return dictation;
}

test('it asks on the first press only, and listens on the device despite the dialog', async () => {
  const { result, toggle } = await mount();
  expect(speech.prompts).toBe(0);

  await toggle();
  expect(speech.prompts).toBe(1);
  expect(result.current.state).toBe('listening');
  expect(speech.options).toMatchObject({ requiresOnDeviceRecognition: true, lang: 'en-US' });
});

test('each segment is handed over once, and interim words are only shown', async () => {
  const { result, texts, toggle } = await listening();
  act(() => speech.hear('I miss'));
  expect([result.current.heard, texts]).toEqual(['I miss', []]);

  act(() => speech.say('I miss you.'));
  act(() => speech.say(' But no.'));
  await toggle();
  expect([result.current.heard, texts]).toEqual(['', ['I miss you.', 'But no.']]);
});

test('finish hands over interim words before it returns', async () => {
  const { result, texts } = await listening();
  act(() => speech.hear('not today'));
  await act(async () => {
    result.current.finish();
    expect(texts).toEqual(['not today']);
  });
});

test.each([
  ['a second press', ({ result }) => result.current.toggle()],
  ['leaving the screen', ({ unmount }) => unmount()],
  ['going to the background', () => system.setAppState('background')],
  ['the recognizer ending', () => speech.end()],
  ['silence', () => speech.fail('no-speech')],
])('%s stops it quietly and keeps the words', async (_cause, stop) => {
  const dictation = await listening();
  act(() => speech.hear('not today'));
  await act(async () => stop(dictation));

  expect(speech.listening).toBe(false);
  expect(dictation.texts).toEqual(['not today']);
  expect(dictation.onUnavailable).not.toHaveBeenCalled();
});

test('the microphone stays off if the screen is left during the dialog', async () => {
  let allow;
  speech.answer = new Promise((resolve) => (allow = resolve));
  const { unmount } = await listening();
  unmount();
  await act(async () => allow('granted'));
  expect(speech.options).toBeUndefined();
});

test('a refusal is known on mount, and lifted on return from Settings', async () => {
  speech.permission = 'denied';
  const { result } = await mount();
  expect(result.current.state).toBe('denied');

  speech.permission = 'granted';
  await act(async () => system.setAppState('active'));
  expect(result.current.state).toBe('idle');
});

test('refusing the dialog is denied, not unavailable', async () => {
  speech.answer = 'denied';
  const { result, onUnavailable } = await listening();
  expect(result.current.state).toBe('denied');
  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['no on-device recognizer', () => (speech.onDevice = false)],
  ["no model for the phone's language", () => (system.languageTag = 'fi-FI')],
  ...(Platform.OS === 'android' ? [['Android 12', () => (system.androidVersion = 32)]] : []),
])('with %s it is unavailable and never starts', async (_case, arrange) => {
  arrange();
  const { result, onUnavailable } = await listening();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect([result.current.state, speech.options, speech.prompts]).toEqual(['idle', undefined, 0]);
});

test('a failing recognizer is reported once, and can be tried again', async () => {
  const { result, onUnavailable, toggle } = await listening();
  await act(async () => speech.fail('service-not-allowed'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);

  await toggle();
  expect(result.current.state).toBe('listening');
});

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
  ['de-LU', 'de-DE'],
  ['zh-Hans-CN', 'cmn-Hans-CN'],
])('a phone set to %s dictates in %s', async (languageTag, lang) => {
  system.languageTag = languageTag;
  speech.languages = ['cmn-Hans-CN', 'de-AT', 'de-DE', 'en-AU', 'en-GB', 'en-US'];
  await listening();
  expect(speech.options.lang).toBe(lang);
});
