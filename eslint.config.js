import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const app = './apps/mobile';
const server = './apps/server/src';
const tests = ['**/*.test.{js,ts,tsx}', '**/testing/**', 'e2e/**'];

const features = readdirSync(new URL(`${server}/features`, import.meta.url));

const oneWay = (zones) => ({
  'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
});

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const barrels = {
  regex: '^(phosphor-react-native|react-native-calendars|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import the one file: the barrel adds megabytes to the bundle.',
};
const zones = {
  group: ['@foyer/domain/scheduling'],
  message: 'Time zone arithmetic belongs to the server.',
};
const http = { group: ['axios'], message: 'Only lib/api speaks HTTP.' };
const platform = {
  regex:
    '^(expo-(clipboard|file-system|haptics|image-(picker|manipulator)|linking|notifications|secure-store)|@react-native-(community|async-storage)/.*|react-native-keyboard-controller)$',
  message: 'Only lib/device touches the platform.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: typescript.configs.recommended.slice(1) },
  {
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/${app}` } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and far sooner.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // A zod schema and its type share one name.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/array-type': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: tests,
    rules: {
      ...forbidImports({ group: ['node:*', 'react*'], message: 'The domain runs everywhere.' }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(Date|Temporal)$/][property.name=/^now$/i], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take `now` as an argument.',
        },
      ],
    },
  },
  {
    files: ['apps/server/src/**'],
    ignores: tests,
    rules: oneWay([
      { target: `${server}/platform`, from: `${server}/features` },
      ...features.map((feature) => ({
        target: `${server}/features/!(${feature})/**`,
        from: `${server}/features/${feature}`,
        except: ['./index.ts'],
        message: 'Features meet through their index files.',
      })),
      {
        target: `${server}/features/*/!(index|*routes).ts`,
        from: `${server}/features/*/*routes.ts`,
      },
      { target: `${server}/features/*/*routes.ts`, from: `${server}/features/*/*queries.ts` },
      {
        target: `${server}/features/{requests,notifications}/**`,
        from: `${server}/features/{bookings,lift,issues}/**`,
      },
      { target: `${server}/features/notifications`, from: `${server}/features/requests` },
    ]),
  },
  {
    files: ['apps/mobile/{app,components,lib}/**'],
    ignores: tests,
    rules: {
      ...oneWay([
        { target: [`${app}/components`, `${app}/lib`], from: `${app}/app` },
        { target: `${app}/lib`, from: `${app}/components` },
        { target: [`${app}/app`, `${app}/components`], from: `${app}/lib/api` },
        { target: `${app}/lib/api`, from: `${app}/lib/hooks` },
        { target: `${app}/components/ui`, from: `${app}/components`, except: ['./ui'] },
      ]),
      ...forbidImports(barrels, zones, http, platform),
    },
  },
  {
    files: ['apps/mobile/lib/api/**'],
    ignores: tests,
    rules: forbidImports(barrels, zones, platform),
  },
  { files: ['apps/mobile/lib/device/**'], rules: forbidImports(barrels, zones, http) },
  {
    files: ['apps/mobile/{app,components,lib}/**'],
    ignores: [...tests, 'apps/mobile/lib/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-f]{6}\\b|rgba?\\(/i]',
          message: 'Only lib/theme holds colours.',
        },
        {
          selector: 'Literal[value=/(^| )(shadow-|(bg|text|border)-[a-z-]+\\u002F[0-9])/]',
          message: 'Toggling shadow or opacity classes crashes NativeWind on phones. Use `style`.',
        },
        {
          selector:
            'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
          message: 'NativeWind ignores a function as `style`. Use `active:` classes.',
        },
      ],
    },
  },
);
