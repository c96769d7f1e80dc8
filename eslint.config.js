const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const LEAF_DIRECTORIES = ['domain', 'constants', 'locales', 'utils'];
const UI_DIRECTORIES = ['app', 'components', 'hooks', 'store'];

/** The directories that each production directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'store', 'services', ...LEAF_DIRECTORIES],
  components: ['hooks', 'store', 'services', ...LEAF_DIRECTORIES],
  hooks: ['store', 'services', ...LEAF_DIRECTORIES],
  store: ['services', ...LEAF_DIRECTORIES],
  services: ['db', ...LEAF_DIRECTORIES],
  db: ['domain'],
  domain: ['locales'],
  api: ['services', ...LEAF_DIRECTORIES],
  platform: ['services', 'db', 'modules', ...LEAF_DIRECTORIES],
  entry: ['api', 'platform', 'services', 'db', ...LEAF_DIRECTORIES],
  utils: LEAF_DIRECTORIES,
  constants: ['domain'],
  locales: [],
  modules: [],
  functions: ['domain'],
};
const PRODUCTION_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const PHONE_DIRECTORIES = PRODUCTION_DIRECTORIES.filter((directory) => directory !== 'functions');

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: [...PRODUCTION_DIRECTORIES, 'dev', 'test', 'scripts'].filter(
    (directory) => directory !== target && !allowed.includes(directory),
  ),
}));

const toGlobs = (directories) => directories.map((directory) => `${directory}/**/*.{ts,tsx}`);
const MISSING_IN_HERMES = 'Hermes does not provide it.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'functions/lib', 'coverage', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // tsc reports these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: 'index.tsx', from: ['dev', 'test', 'scripts'] }] },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro evaluates a module on its first require, which keeps large libraries out of start-up.
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', ...toGlobs(PHONE_DIRECTORIES)],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'WebAssembly', 'TextDecoder', 'Iterator'].map((name) => ({
          name,
          message: MISSING_IN_HERMES,
        })),
        { name: 'Intl', message: 'Its output varies with the OS; use utils/format.' },
        { name: '__DEV__', message: 'The dev entry passes stand-ins; production code has no development branch.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'AbortSignal', property: 'timeout', message: MISSING_IN_HERMES },
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: 'Its output varies with the OS; use utils/format.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
            ' > CallExpression.object:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/],' +
            ' [callee.property.name="matchAll"])',
          message: 'Hermes has no iterator helpers; spread the iterator into an array first.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser branches belong in dev/.',
        },
        {
          selector: 'Property[key.name=/[cC]olor$/] > Literal[value=/^(#|rgb)/], JSXAttribute > Literal[value=/^#/]',
          message: 'Colours come from constants/theme.',
        },
      ],
    },
  },
  {
    files: toGlobs(PHONE_DIRECTORIES),
    ignores: toGlobs([...UI_DIRECTORIES, 'platform', 'entry', 'modules', 'constants']),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|zustand|@react-na)', message: 'This layer also runs under Node.' }] },
      ],
    },
  },
]);
