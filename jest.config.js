const untranspiled = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    '@sayem314',
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver.js',
    testMatch: ['<rootDir>/test/**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
    moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$':
            '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // The first test of a file also pays for compiling React Native on a cold cache.
    testTimeout: 120_000,
};
