// A browser runs worklets as plain functions, so it needs no second copy of them as text.
const WEB_WORKLETS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: !web, reanimated: !web }]],
    plugins: web ? [['react-native-worklets/plugin', WEB_WORKLETS]] : [],
  };
};
