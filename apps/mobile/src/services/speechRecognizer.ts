import { getLocales } from 'expo-localization';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export type Recognizer = typeof ExpoSpeechRecognitionModule;

export interface SpeechListener {
  onResult(transcript: string, isFinal: boolean): void;
  onEnd(failed: boolean): void;
}

/** Android 12 reports on-device support, but the library uses that recognizer only from 13. */
const FIRST_ON_DEVICE_ANDROID = 33;
const ORDINARY_ENDINGS = ['no-speech', 'speech-timeout', 'interrupted'];

/** Loaded on demand, because the import throws where the native module is missing. */
export async function loadRecognizer(): Promise<Recognizer> {
  return (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;
}

/** The recognizer's tag for the phone's language, or undefined if speech would leave the phone. */
export async function onDeviceLanguage(recognizer: Recognizer): Promise<string | undefined> {
  if (Platform.OS === 'android' && Platform.Version < FIRST_ON_DEVICE_ANDROID) return undefined;
  if (!recognizer.supportsOnDeviceRecognition()) return undefined;

  const { installedLocales } = await recognizer.getSupportedLocales({});
  const [{ languageCode, languageRegionCode }] = getLocales();
  // Android names Mandarin "cmn".
  const tags = installedLocales.filter(
    (tag) => tag.replace(/^cmn/, 'zh').split('-')[0] === languageCode,
  );
  const inRegion = (region?: string | null) => tags.find((tag) => tag.endsWith(`-${region}`));
  return (
    inRegion(languageRegionCode) ??
    inRegion(languageCode?.toUpperCase()) ??
    inRegion('US') ??
    tags[0]
  );
}

/** Starts listening, and returns the function that stops it. No event follows that call. */
export function listen(recognizer: Recognizer, lang: string, listener: SpeechListener): () => void {
  let started = false;
  const subscriptions = [
    recognizer.addListener('audiostart', () => {
      started = true;
    }),
    recognizer.addListener('result', ({ results, isFinal }) => {
      if (started && results[0]) listener.onResult(results[0].transcript.trim(), isFinal);
    }),
    // An "aborted" error, or an end before the start, belongs to the previous run.
    recognizer.addListener('error', ({ error }) => {
      if (error !== 'aborted') listener.onEnd(!ORDINARY_ENDINGS.includes(error));
    }),
    recognizer.addListener('end', () => {
      if (started) listener.onEnd(false);
    }),
  ];
  recognizer.start({
    lang,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
  });
  return () => {
    for (const subscription of subscriptions) subscription.remove();
    recognizer.abort();
  };
}
