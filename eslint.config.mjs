import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];

const fromDev = {
  regex: '(^|/)dev/',
  message: 'Shipped code never imports from dev/.',
};
const fromDevice = {
  regex: '(^|/)device(/|$)',
  message: 'Only entry points import src/device/. Call useServices().',
};
const fromScreens = {
  regex: '(^|/)screens/',
  message: 'Shared code does not import a screen.',
};
const fromInterface = {
  regex: '(^|/)(hooks|components|context)/',
  message: 'Services know nothing of the interface.',
};
const fromNativeOnly = {
  group: [
    '@notifee/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@sayem314/*',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Native-only libraries belong in src/device/.',
};
const wholeLibrary = {
  regex: '^(date-fns|react-native-heroicons/\\w+)$',
  message: 'Import by path: Metro keeps unused exports.',
};
const fromOutsideRules = {
  regex: '^(?!\\./|yup$)',
  message: 'Rules are pure and stand alone.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});
const appWide = [fromDev, wholeLibrary, fromDevice, fromNativeOnly];

export default [
  {ignores: ['android', 'ios', 'build', 'coverage', 'test-results', 'vendor']},
  {
    files: ['**/*.{js,jsx,mjs}'],
    rules: {
      ...js.configs.recommended.rules,
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: [
      '**/*.mjs',
      '*.config.js',
      '.prettierrc.js',
      'scripts/*.js',
      'server/**/*.js',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: [...APP, '{dev,test}/**/*.{js,jsx}'],
    plugins: {react, 'react-hooks': reactHooks},
    languageOptions: {
      globals: globals['react-native'],
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
    settings: {react: {version: 'detect'}},
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{dev/browser,e2e,bench}/**/*.{js,jsx,mjs}'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['test/**/*.{js,jsx}'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: [...APP, '{server,rules}/src/**/*.js'],
    rules: {'no-console': 'error'},
  },

  forbid(APP, ...appWide),
  forbid(['index.js', 'src/device/**/*.{js,jsx}'], fromDev, wholeLibrary),
  forbid(
    ['src/{components,context,hooks}/**/*.{js,jsx}'],
    ...appWide,
    fromScreens,
  ),
  forbid(
    ['src/{services,store,utils}/**/*.js'],
    ...appWide,
    fromScreens,
    fromInterface,
  ),
  forbid(['server/src/**/*.js'], fromDev),
  forbid(['rules/src/**/*.js'], fromOutsideRules),
];
