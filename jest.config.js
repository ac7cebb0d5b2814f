// Packages that publish ES modules, JSX or Flow, which Jest must pass through Babel.
const transformedPackages = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'jose',
  'lucide-react-native',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

function createProject(name) {
  return {
    displayName: name,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: [`<rootDir>/tests/${name}/**/*.test.{ts,tsx}`],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('unit'), createProject('integration')],
  testTimeout: 30_000,
};
