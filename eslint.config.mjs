import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const message = 'Hermes, the engine on both phones, does not have this.';

export default tseslint.config(
    { ignores: ['android', 'ios', 'dist', 'vendor', 'test-results'] },
    js.configs.recommended,
    {
        files: ['**/*.{js,jsx,mjs,cjs}'],
        languageOptions: {
            globals: { ...globals.node, ...globals.browser },
            parserOptions: { ecmaFeatures: { jsx: true } },
            // This parser counts a component used only in JSX as used.
            parser: tseslint.parser,
        },
    },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
    { rules: { eqeqeq: 'error', 'prefer-const': 'error' } },
    {
        files: ['App.tsx', '{src,web}/**/*.{ts,tsx}'],
        extends: [tseslint.configs.recommendedTypeChecked],
        plugins: { 'react-hooks': reactHooks },
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/switch-exhaustiveness-check': [
                'error',
                { considerDefaultExhaustiveForUnions: true },
            ],
            'no-restricted-globals': [
                'error',
                ...['TextDecoder', 'structuredClone'].map(name => ({ name, message })),
                ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
                    name,
                    message: 'The app sends nothing anywhere.',
                })),
            ],
            'no-restricted-properties': [
                'error',
                ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
                    property => ({ object: 'Intl', property, message }),
                ),
                { property: 'groupBy', message },
                { property: 'toSorted', message },
                {
                    property: 'localeCompare',
                    message: 'Hermes builds a collator at each call. Use domain/alphabet.',
                },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[regex.flags=/v/]', message },
                { selector: 'TSEnumDeclaration', message: 'Use a union of strings.' },
            ],
            'no-restricted-imports': [
                'error',
                ...['lucide-react-native', 'date-fns'].map(name => ({
                    name,
                    allowTypeImports: true,
                    message: 'Metro does no tree shaking. Import the one module that you need.',
                })),
            ],
        },
    },
    {
        files: ['src/**/*.web.{ts,tsx}'],
        rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
    },
);
