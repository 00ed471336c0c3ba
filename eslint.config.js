import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/tests/**', 'e2e/**', 'system-tests/**'];
const KIT = ['frontend/components/kit/**', 'frontend/components/theme/**'];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/'] },
  { files: ['frontend/**'], extends: [expo] },
  { files: ['**/*.{js,ts}'], ignores: ['frontend/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', 'react*', 'expo*', '@boxing/*', '**/backend/**', '**/frontend/**'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: [...KIT, ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'TouchableHighlight', 'Button'],
          message: 'Use the kit.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a theme colour.' },
      ],
    },
  },
);
