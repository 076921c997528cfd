import { spawnSync } from 'node:child_process';

// ESLint loads its configuration with import(), which Jest's module system refuses, so it runs apart.
const LINT = `
  import { ESLint } from 'eslint';
  const eslint = new ESLint();
  const found = [];
  for (const [filePath, code] of JSON.parse(process.argv[1])) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    found.push(messages.map(({ ruleId }) => ruleId.split('/').pop()));
  }
  console.log(JSON.stringify(found));`;

const CASES = [
  ['src/training/sample.ts', `import '@/catalog/catalog';`, ['no-restricted-imports']],
  ['src/catalog/sample.ts', `import '@/training/units';`, []],
  ['src/coach/sample.ts', `import 'react-native';`, ['no-restricted-imports']],
  ['src/kit/sample.ts', `import '../state/chat';`, ['no-restricted-imports']],
  ['src/state/sample.ts', `import 'react-native-mmkv';`, ['no-restricted-imports']],
  ['src/state/sample.ts', `import 'llama.rn';`, ['no-restricted-imports']],
  ['src/features/plans/sample.ts', `import '@/features/coach/CoachScreen';`, ['no-restricted-imports']],
  ['src/coach/sample.ts', `[2, 1].toSorted();`, ['no-restricted-properties']],
  ['src/coach/sample.ts', `new Map().values().map(String);`, ['no-restricted-syntax']],
  ['src/coach/sample.ts', `Object.values({}).map(String);`, []],
  [
    'src/kit/Sample.tsx',
    `import { Image } from 'expo-image'; void (<Image className="p-1" />);`,
    ['no-third-party-class-name'],
  ],
  ['src/kit/Sample.tsx', `import { Image } from 'react-native'; void (<Image className="p-1" />);`, []],
];

it('refuses backward imports and code that fails only on a phone', () => {
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--input-type=module', '-e', LINT, JSON.stringify(CASES)],
    { encoding: 'utf8' },
  );
  expect(stderr).toBe('');
  expect(JSON.parse(stdout).map((rules, index) => [...CASES[index].slice(0, 2), rules])).toEqual(CASES);
});
