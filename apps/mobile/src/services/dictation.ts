import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Dictation, DictationOptions } from './dictation.types';
import { listen, loadRecognizer, onDeviceLanguage } from './speechRecognizer';

/** One press of the mic, from the first check until it stops. */
interface Run {
  asking: boolean;
  interim: string;
  stop?: () => void;
}

export function useDictation(options: DictationOptions): Dictation {
  const [denied, setDenied] = useState(false);
  const [listening, setListening] = useState(false);
  const [heard, setHeard] = useState('');
  const current = useRef<Run | null>(null);
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  const finish = useCallback(() => {
    const run = current.current;
    if (!run) return;
    current.current = null;
    run.stop?.();
    setListening(false);
    setHeard('');
    if (run.interim) latest.current.onText(run.interim);
  }, []);

  const toggle = useCallback(() => {
    if (current.current) return finish();
    const run: Run = { asking: false, interim: '' };
    current.current = run;
    const isOver = () => current.current !== run;

    function end(failed: boolean) {
      if (isOver()) return;
      finish();
      if (failed) latest.current.onUnavailable();
    }

    function onResult(transcript: string, isFinal: boolean) {
      const text = transcript || run.interim;
      run.interim = isFinal ? '' : text;
      setHeard(run.interim);
      if (isFinal && text) latest.current.onText(text);
    }

    async function begin() {
      const recognizer = await loadRecognizer();
      const language = await onDeviceLanguage(recognizer);
      if (!language) return end(true);

      // On-device recognition needs the microphone only, not iOS's speech permission.
      let permission = await recognizer.getMicrophonePermissionsAsync();
      if (!permission.granted && !isOver()) {
        run.asking = true;
        permission = await recognizer.requestMicrophonePermissionsAsync();
        run.asking = false;
        setDenied(!permission.granted);
      }
      if (!permission.granted || isOver()) return end(false);

      run.stop = listen(recognizer, language, { onResult, onEnd: end });
      setListening(true);
    }

    begin().catch(() => end(true));
  }, [finish]);

  useEffect(() => {
    function checkPermission() {
      loadRecognizer()
        .then((recognizer) => recognizer.getMicrophonePermissionsAsync())
        .then(({ status }) => setDenied(status === 'denied'))
        // Pressing the mic reports what is wrong.
        .catch(() => {});
    }

    checkPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkPermission();
      // Android reports its permission dialog as going to the background.
      else if (state === 'background' && !current.current?.asking) finish();
    });
    return () => {
      subscription.remove();
      finish();
    };
  }, [finish]);

  return { state: denied ? 'denied' : listening ? 'listening' : 'idle', heard, toggle, finish };
}
