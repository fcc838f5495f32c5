// A folder may import those in its own tier and the tiers below.
const TIERS = [
    'navigation',
    'screens',
    'components|hooks',
    'store',
    'services',
    'strings|theme',
    'domain',
    'types|assets',
];

const ONLY_IMPORTER = {
    '@react-native-community/netinfo': 'connectivity.service',
    '@react-native-documents/picker': 'file.service',
    '@react-native-voice/voice': 'speech.service',
    '@sayem314/react-native-keep-awake': 'keepAwake.service',
    'react-native-fs': 'file.service',
    'react-native-haptic-feedback': 'haptics.service',
    'react-native-linear-gradient': 'Gradient',
    'react-native-mmkv': 'storage.service',
    'react-native-permissions': 'permission.service',
    'react-native-share': 'file.service',
    'react-native-video': 'video.service',
};

const rules = [
    ...TIERS.slice(1).map((tier, index) => ({
        name: 'imports-point-one-way',
        from: { path: `^src/(${tier})/` },
        to: { path: `^src/(${TIERS.slice(0, index + 1).join('|')})/` },
    })),
    ...Object.entries(ONLY_IMPORTER).map(([library, file]) => ({
        name: 'one-importer-for-each-device-library',
        from: { pathNot: `/${file}\\.tsx?$` },
        to: { path: `^node_modules/${library}/` },
    })),
    {
        name: 'domain-is-pure',
        from: { path: '^src/domain/' },
        to: { path: '^node_modules/', pathNot: '^node_modules/zod/' },
    },
    { name: 'nothing-from-tooling', from: {}, to: { path: '^(test|dev|bench)/' } },
    { name: 'no-cycles', from: {}, to: { circular: true } },
    { name: 'every-import-resolves', from: {}, to: { couldNotResolve: true } },
];

module.exports = {
    forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
    options: {
        doNotFollow: { path: 'node_modules' },
        tsPreCompilationDeps: true,
        enhancedResolveOptions: {
            exportsFields: ['exports'],
            conditionNames: ['react-native', 'import', 'require', 'default'],
        },
    },
};
