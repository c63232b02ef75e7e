import type { ReactElement } from 'react';
import { NotesScreen } from './NotesScreen';

const NOTES = {
  'Nothing is collected':
    'There is no account, no server and no analytics. What you write, tick and photograph is stored on this device, and the app sends it nowhere.',
  'There is no backup':
    "The app keeps its data out of iCloud and Google backups. If this phone is lost or replaced, or the app is removed, your journeys can't be brought back. In a browser, clearing the site's data erases them.",
  'Your voice and photos':
    'Dictation works only where your phone can do it by itself, and no recording is kept. Photos are copied into the app without their location.',
  'Cards you share':
    'A card leaves only when you share or save it. It never carries your journal, your notes or your habits’ names, and it shows the label only if you switch that on.',
  'Who else can look':
    'The app has no lock of its own, so anyone who can unlock this device can open it. A label can be an initial, or any word.',
};

export function PrivacyScreen(): ReactElement {
  return <NotesScreen title="Privacy" notes={NOTES} />;
}
