import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const LIBRARY = dirname(require.resolve('expo-speech-recognition/app.plugin.js'));
const read = (...path) => readFileSync(join(LIBRARY, ...path), 'utf8');

test.each([
  ['android/src/main/java/expo/modules/speechrecognition', /\b(?:log|Log\.\w)\(\s*".*/g],
  ['ios', /\b(?:print|NSLog)\(\s*".*/g],
])('no log line in %s holds dictated text', (folder, logCall) => {
  const lines = readdirSync(join(LIBRARY, folder)).flatMap(
    (file) => read(folder, file).match(logCall) ?? [],
  );
  const interpolatesSpeech = /(\$\{?|\\\()[\w.]*(result|transcri|nonEmptyStrings|matches)/i;

  expect(lines).not.toHaveLength(0);
  expect(lines.filter((line) => interpolatesSpeech.test(line))).toEqual([]);
});

test('iOS refuses a language that it could only recognise on a server', () => {
  expect(read('ios/ExpoSpeechRecognizer.swift')).toMatch(
    /guard let recognizer,[^{]*supportsOnDeviceRecognition \|\| !options\.requiresOnDeviceRecognition/,
  );
});
