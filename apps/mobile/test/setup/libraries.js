// Libraries that need native code but that no test has to steer.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('@shopify/react-native-skia/lib/commonjs/Platform', () => ({ OS: 'web', PixelRatio: 1 }));
jest.mock('@shopify/react-native-skia', () => {
  const skia = require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit);
  // The library's mock returns nothing here. This picture is blank.
  async function drawAsPicture(_, bounds) {
    const recorder = skia.Skia.PictureRecorder();
    recorder.beginRecording(bounds);
    return recorder.finishRecordingAsPicture();
  }
  return { ...skia, drawAsPicture };
});

// FlashList's own jestSetup.js replaces the list with an export that doesn't exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

// The test renderer has no native views, and the bottom sheet warns when it finds none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
