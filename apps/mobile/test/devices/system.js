import { AppState, Dimensions, Linking, Platform } from 'react-native';

const listeners = new Set();
const defaults = () => ({
  languageTag: 'en-US',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  androidVersion: 34,
  settingsOpened: 0,
});

export const system = {
  ...defaults(),

  /** Moves the app to 'active', 'inactive' or 'background'. Call it inside act(). */
  setAppState(state) {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  },

  setPixelRatio(scale) {
    const window = { width: 390, height: 844, scale, fontScale: 1 };
    Dimensions.set({ window, screen: window });
  },

  reset() {
    Object.assign(system, defaults());
    system.setPixelRatio(3);
    listeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (event, listener) => {
      if (event === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
    Linking.openSettings = async () => {
      system.settingsOpened += 1;
    };
    Object.defineProperty(Platform, 'Version', {
      configurable: true,
      get: () => (Platform.OS === 'android' ? system.androidVersion : '18.0'),
    });
  },
};

export const localization = {
  getLocales() {
    const { language, region = null } = new Intl.Locale(system.languageTag);
    return [
      {
        languageTag: system.languageTag,
        languageCode: language,
        languageRegionCode: region,
        regionCode: region,
      },
    ];
  },
  getCalendars: () => [
    { calendar: 'gregory', timeZone: system.timeZone, uses24hourClock: false, firstWeekday: 1 },
  ],
};
