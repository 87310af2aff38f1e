import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const devImports = {
  regex: '(^|/)(dev|tests)(/|$)',
  message: 'Production code must not import from dev/ or tests/.',
};

const deviceLibraries = {
  regex:
    '^(@react-native-(async-storage|clipboard|community)/|react-native-(bootsplash|haptic-feedback|localize|notify-kit|share)$)',
  message: 'Only platform/ imports device libraries. Use the Dependencies object.',
};

function forbidLayers(...layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})/`,
    message: `This layer must not import from ${layerNames.join(', ')}.`,
  };
}

// A later config replaces a rule's options, so each boundary repeats the common pattern.
function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [devImports, ...patterns] }] } };
}

const timeZonePlugin = {
  selector: "CallExpression[callee.property.name='tz']",
  message: 'dayjs .tz() yields wrong minutes on Hermes. Use the functions in budapest-time.ts.',
};

const systemClock = {
  selector:
    "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Take `now` as a parameter or from the injected clock.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/build/', '**/.build/', 'apps/mobile/ios/', 'apps/mobile/android/', '**/vendor/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['apps/mobile/{src,dev,web}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['apps/mobile/tests/**', 'apps/mobile/bench/count-renders.js'], languageOptions: { globals: globals.jest } },

  restrictImports(['apps/server/src/**']),
  restrictImports(['packages/schedule/src/**'], {
    regex: '^(?!\\./|dayjs|valibot$)',
    message: 'The domain is pure TypeScript and imports only dayjs and valibot.',
  }),
  restrictImports(['apps/mobile/src/**'], deviceLibraries),
  restrictImports(['apps/mobile/src/platform/**'], forbidLayers('app', 'features', 'store')),
  restrictImports(['apps/mobile/src/api/**'], deviceLibraries, forbidLayers('app', 'features', 'store', 'shared')),
  restrictImports(['apps/mobile/src/{store,shared,extensions}/**'], deviceLibraries, forbidLayers('app', 'features')),
  restrictImports(['apps/mobile/src/features/**'], deviceLibraries, forbidLayers('app', 'api', 'platform'), {
    regex: '^\\.\\./(?!\\.\\./)|/features/',
    message: 'A feature must not import another feature. Move the common code to shared/.',
  }),
  {
    files: ['packages/schedule/src/**', 'apps/mobile/src/**'],
    ignores: ['apps/mobile/src/platform/system-clock.ts'],
    rules: { 'no-restricted-syntax': ['error', timeZonePlugin, systemClock] },
  },
);
