const SHIPPED_AS_SOURCE_OR_ESM = [
  '(@|lucide-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'p-limit',
  'p-timeout',
  'uuid',
  'yocto-queue',
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['test/components', 'test/device'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE_OR_ESM.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/components/support/animations.js'],
  clearMocks: true,
});

export default { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
