const PURE = ['training', 'catalog', 'coach'];

/** What each folder of src may import from the others. */
const MAY_IMPORT = {
  training: [],
  catalog: ['training'],
  coach: ['training', 'catalog'],
  engines: ['coach', 'device'],
  storage: ['training'],
  device: ['training'],
  state: [...PURE, 'engines', 'storage', 'device'],
  wording: [],
  kit: [],
  shared: [...PURE, 'kit', 'wording', 'device'],
  features: [...PURE, 'kit', 'wording', 'device', 'state', 'shared'],
  shell: [...PURE, 'kit', 'wording', 'device', 'state', 'shared', 'features', 'engines', 'storage'],
};

/** Libraries that one folder wraps for all the others. */
const WRAPPED = {
  'react-native-mmkv': 'storage',
  'llama.rn': 'engines',
  'node-llama-cpp': 'engines',
  'expo-haptics': 'device',
};

const inFolders = folders => `^(@/|(\\.\\./)+)(${folders.join('|')})(/|$)`;

function bansFor(folder) {
  const closed = Object.keys(MAY_IMPORT).filter(
    other => other !== folder && !MAY_IMPORT[folder].includes(other),
  );
  const isFeature = folder === 'features';
  return [
    closed.length > 0 && {
      regex: inFolders(closed),
      message: `src/${folder} may import only: ${MAY_IMPORT[folder].join(', ') || 'itself'}.`,
      // Screens name their route, and the engine's status, by type.
      allowTypeImports: isFeature,
    },
    isFeature && {
      regex: '^@/features/',
      message: 'Features do not import each other: move the piece to src/shared.',
    },
    PURE.includes(folder) && {
      regex: '^(react|expo|@react|@expo|zustand|@assets/demos)',
      message: 'Tools run this folder too, so it stays free of React and native code.',
    },
    folder !== 'engines' && { regex: '^(node:|@/engines/node$)', message: 'Node is not on the phone.' },
    {
      regex: '^(\\.\\./)+(tools|e2e)/|/testing/|^@/engines/scripted$',
      message: 'Tools and test code stay out of the app.',
    },
    {
      regex: '^(lucide-react-native|date-fns|@expo-google-fonts/inter)$',
      message: 'Import the one part by its path: the root bundles them all.',
    },
    ...Object.entries(WRAPPED)
      .filter(([, owner]) => owner !== folder)
      .map(([library, owner]) => ({ regex: `^${library}(/|$)`, message: `Only src/${owner} imports this.` })),
  ];
}

const restrict = (files, ignores, patterns) => ({
  files,
  ignores,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: patterns.filter(Boolean) }] },
});

export function importDirections(tests) {
  const appOnly = Object.keys(MAY_IMPORT).filter(
    folder => !PURE.includes(folder) && !['engines', 'storage'].includes(folder),
  );
  return [
    ...Object.keys(MAY_IMPORT).map(folder =>
      restrict([`src/${folder}/**/*.{ts,tsx}`], tests, bansFor(folder)),
    ),
    restrict(
      ['tools/**/*.ts'],
      [...tests, 'tools/bench/**'],
      [
        {
          regex: `^@/(?!device/modelRecord$)(${appOnly.join('|')})(/|$)`,
          message: 'Tools use the pure folders and the engines only.',
        },
      ],
    ),
  ];
}
