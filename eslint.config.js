const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'test-support/**'];

const kitOnly = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
  message: 'Use the kit in components/ui.',
};

const dateFnsIndex = {
  name: 'date-fns',
  message: 'Import each function from its own path, or the whole library is bundled.',
};

/** Imports run one way: screens → components, hooks → store → services, content → domain. */
function layer(folders, above, { packages = [], paths = [kitOnly] } = {}) {
  const group = [...[...above, 'scripts'].map((folder) => `@/${folder}/*`), ...packages];
  return {
    files: folders.map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...paths, dateFnsIndex], patterns: [{ group }] },
      ],
    },
  };
}

const VIEWS = ['screens', 'components', 'hooks'];

module.exports = defineConfig([
  { ignores: ['**/dist*/', 'android/', 'ios/', '.expo/', 'test-results/', 'content/generated/'] },
  expo,
  { rules: { 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{6}|rgba?\\()/]',
          message: 'Colours live in constants/palette.ts.',
        },
        {
          selector: 'TaggedTemplateExpression[tag.name="tw"][quasi.expressions.length>0]',
          message: 'Use tw.style(): React Compiler skips a component that interpolates into tw``.',
        },
      ],
    },
  },
  { files: ['constants/palette.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['*.js', '{scripts,plugins,bin}/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  layer(['screens', 'navigation'], []),
  layer(['components', 'hooks'], ['screens']),
  layer(['components/ui'], ['screens'], { paths: [] }),
  layer(['store'], VIEWS),
  layer(['services', 'content'], [...VIEWS, 'store']),
  layer(['domain'], [...VIEWS, 'store', 'services', 'content', 'lib'], {
    packages: ['react', 'react-*', 'expo', 'expo-*'],
    paths: [],
  }),
]);
