import type { ReactElement } from 'react';
import { appVersion } from '@/services/appVersion';
import { NotesScreen } from './NotesScreen';

const NOTES = {
  'No Contact Recovery Journal': `Version ${appVersion}`,
  'If tonight is too much':
    'This app is no substitute for emergency or professional help. If you are in danger, or thinking of hurting yourself, call your local emergency number or a crisis line now. You deserve a real voice on the other end.',
  Licences: [
    'Pretendard typeface by Kil Hyung-jin: SIL Open Font License 1.1.',
    'Skia and CanvasKit by Google: BSD 3-Clause License.',
    'idb-keyval by Jake Archibald: Apache License 2.0.',
    'React, React Native, Expo, Ionicons, React Native Skia, Reanimated, Gesture Handler, Screens, Safe Area Context, Async Storage, DateTimePicker, View Shot, FlashList, Bottom Sheet, Expo Speech Recognition, html2canvas, TanStack Form, Zod, Zustand and date-fns: MIT License.',
  ].join('\n\n'),
};

export function AboutScreen(): ReactElement {
  return <NotesScreen title="About" notes={NOTES} />;
}
