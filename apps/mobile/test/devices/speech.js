import { getPermission, neverAsked, requestPermission } from './permission';

const listeners = new Set();

function emit(event, body = null) {
  for (const entry of [...listeners]) {
    if (entry.event === event && listeners.has(entry)) entry.listener(body);
  }
}

function result(transcript, isFinal) {
  if (speech.listening) emit('result', { isFinal, results: [{ transcript }] });
}

/** Call hear, say, fail and end inside act(). */
export const speech = {
  /** An interim result: the whole of the current segment so far. */
  hear: (transcript) => result(transcript, false),
  /** A segment's final result. */
  say: (transcript) => result(transcript, true),

  fail(error) {
    emit('error', { error, message: error });
    speech.end();
  },

  end() {
    speech.listening = false;
    emit('end');
  },

  reset() {
    listeners.clear();
    Object.assign(speech, neverAsked(), {
      onDevice: true,
      languages: ['de-DE', 'en-GB', 'en-US'],
      listening: false,
      /** The options of the last start. */
      options: undefined,
    });
  },
};

export const library = {
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: () => speech.onDevice,
    getSupportedLocales: async () => ({
      locales: speech.languages,
      installedLocales: speech.languages,
    }),
    getMicrophonePermissionsAsync: () => getPermission(speech),
    requestMicrophonePermissionsAsync: () => requestPermission(speech),

    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },

    start(options) {
      speech.options = options;
      void Promise.resolve().then(() => {
        if (speech.permission !== 'granted') return speech.fail('not-allowed');
        speech.listening = true;
        emit('audiostart');
      });
    },

    abort() {
      speech.listening = false;
      void Promise.resolve().then(() => speech.fail('aborted'));
    },
  },
};
