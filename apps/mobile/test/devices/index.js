// Stand-ins for the device libraries, written from their sources. They show that the app handles
// each answer, not that a phone gives it.
import { camera } from './camera';
import { datePicker } from './datePicker';
import { files } from './files';
import { gallery } from './gallery';
import { manipulator } from './manipulator';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { speech } from './speech';
import { system } from './system';
import { viewShot } from './viewShot';

export {
  camera,
  datePicker,
  files,
  gallery,
  manipulator,
  photoLibrary,
  shareSheet,
  speech,
  system,
  viewShot,
};

export function resetDevices() {
  [
    system,
    files,
    camera,
    datePicker,
    gallery,
    manipulator,
    photoLibrary,
    shareSheet,
    speech,
    viewShot,
  ].forEach((device) => device.reset());
}
