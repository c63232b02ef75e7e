import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import imports from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile';
const SRC = `${APP}/src`;
const TESTS = ['**/*.test.*', `${APP}/{test,e2e,bench}/**`];

// Each layer may import only from the layers after it.
const LAYERS = [
  [`${APP}/app`],
  [`${SRC}/features`],
  [`${SRC}/store`, `${SRC}/components`],
  [`${SRC}/services`, `${SRC}/theme`],
  ['packages/domain'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run from routes down to the domain, never up.',
}));

const features = readdirSync(new URL(`${SRC}/features`, import.meta.url));
const featureZones = features.map((name) => ({
  target: `${SRC}/features/${name}`,
  from: `${SRC}/features`,
  except: [`./${name}`, ...features.map((other) => `./${other}/index.ts`)],
  message: "Another feature's index.ts is the only way into it.",
}));

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const NETWORK_METHODS = [...NETWORK, 'sendBeacon', 'downloadFileAsync', 'upload', 'openURL'];
const MISSING_ON_HERMES = ['toSorted', 'groupBy', 'Segmenter', 'PluralRules', 'RelativeTimeFormat'];

const everywhere = [
  { group: ['expo/fetch'], message: 'The app makes no network calls.' },
  { regex: '^(date-fns|@expo/vector-icons)$', message: 'A barrel is bundled whole.' },
];
const skia = {
  group: ['@shopify/react-native-skia', '*.skia'],
  allowTypeImports: true,
  message: 'Skia belongs in *.skia files, which are loaded lazily.',
};
const devices = {
  regex:
    '^(expo-(?!router|linear-gradient|status-bar)|@react-native-|react-native-view-shot|idb-keyval)',
  message: 'Only services touch a device API.',
};
const restrict = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...everywhere, ...patterns] }],
});

export default typescript.config(
  { ignores: ['**/{dist,.expo,.turbo,test-results}/**', `${APP}/{ios,android,public}/**`] },
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    files: ['**/*.{js,mjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${APP}/{app,src}/**/*.{ts,tsx}`, 'packages/domain/src/**/*.ts'],
    ignores: TESTS,
    plugins: { import: imports, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${APP}/tsconfig.json` } },
    },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: 'No network calls.' })),
        ...MISSING_ON_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time from the clock service.',
        },
      ],
      ...restrict(skia, devices),
    },
  },
  { files: [`${SRC}/services/**`], ignores: TESTS, rules: restrict(skia) },
  { files: [`${SRC}/**/*.skia.{ts,tsx}`], rules: restrict(devices) },
  { files: [`${SRC}/services/clock.ts`], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['packages/domain/src/**'],
    ignores: TESTS,
    rules: restrict({ regex: '^(?!\\.|zod|date-fns)', message: 'The domain is pure.' }),
  },
);
