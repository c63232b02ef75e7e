import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetDevices } from '../devices';

jest.mock('expo-file-system', () => require('../devices/files').library);
jest.mock('expo-image-manipulator', () => require('../devices/manipulator').library);
jest.mock('expo-image-picker', () => require('../devices/gallery').library);
jest.mock('expo-camera', () => require('../devices/camera').library);
jest.mock('expo-speech-recognition', () => require('../devices/speech').library);
jest.mock('expo-media-library', () => require('../devices/photoLibrary').library);
jest.mock('expo-sharing', () => require('../devices/shareSheet').library);
jest.mock('react-native-view-shot', () => require('../devices/viewShot').library);
jest.mock('@react-native-community/datetimepicker', () => require('../devices/datePicker').library);
jest.mock('expo-localization', () => require('../devices/system').localization);

beforeEach(async () => {
  resetDevices();
  await AsyncStorage.clear();
});

// Reanimated finishes loading on a real timer, which must fire before a test fakes the timers.
const realTimeout = setTimeout;
beforeAll(() => new Promise((resolve) => realTimeout(resolve, 10)));
