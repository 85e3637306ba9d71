const path = require('node:path');

const repositoryDirectory = path.resolve(__dirname, '../..');

/** Name prefixes of the packages that ship Flow, JSX or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@libp2p',
  '@multiformats',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'it-',
  'mime',
  'mimic-function',
  'multiformats',
  'p-',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'uint8',
  'uuid',
  'yocto-queue',
];

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: repositoryDirectory,
    roots: [__dirname],
    resolver: path.join(__dirname, 'resolver.cjs'),
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(defineProject), testTimeout: 120_000 };
