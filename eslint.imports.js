import { readdirSync, readFileSync } from 'node:fs';
import { builtinModules } from 'node:module';
import { join, posix, sep } from 'node:path';
import typescript from 'typescript';

const DEV_IMPORTS = { regex: '^(@latvus/dev|(\\.\\.?/)+dev/)', message: 'Only tests and benchmarks import dev/.' };
const BACKEND_IMPORTS = { regex: '^(@latvus/backend|(\\.\\.?/)+backend/)', message: 'Share code through domain/.' };
const APP_IMPORTS = { regex: '^(\\.\\./)+(src/|App)', message: 'Share code through domain/.' };
const OWN_PACKAGE_IMPORTS = { regex: '^@latvus/backend', message: 'Use a relative path, which the layer rules check.' };
const IO_IMPORTS = {
  regex: `^(node:|react|expo|axios|(${builtinModules.join('|')})$)`,
  message: 'domain/ is pure and performs no I/O.',
};
const NATIVE_IMPORTS = {
  regex: '^(expo-(?!status-bar)|@maplibre/maplibre-react-native|@react-native-(async-storage|community|firebase)/)',
  message: 'Only src/services/native/ imports native modules; use DeviceServices.',
};

const BUNDLE_RESTRICTIONS = [
  DEV_IMPORTS,
  BACKEND_IMPORTS,
  { regex: '^date-fns$', message: 'Metro would bundle every function: import date-fns/<name>.' },
];
const PORTABILITY_RESTRICTIONS = [
  ...BUNDLE_RESTRICTIONS,
  NATIVE_IMPORTS,
  {
    regex: '^react-native$',
    importNames: ['AppState', 'Linking', 'NativeModules', 'PermissionsAndroid', 'Share'],
    message: NATIVE_IMPORTS.message,
  },
  {
    regex: '^react-native$',
    importNames: ['ActivityIndicator', 'Alert', 'Button', 'Switch'],
    message: 'Use the wrapper of the Paper component in src/components.',
  },
];
const APP_RESTRICTIONS = [
  ...PORTABILITY_RESTRICTIONS,
  { regex: '^axios$', importNames: ['default'], message: 'Use the clients of src/services/api.' },
];

/** From top to bottom: a directory imports only those after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'utils',
  'i18n',
  'theme',
  'types',
];
const BACKEND_LAYERS = ['cli', 'routes', 'middleware', 'services', 'repositories', 'processing'];

/** The only import that may point upward. */
const ROUTE_PARAMETER_TYPES = 'navigation/(types\\.ts|params/)';

function createLayerPattern(directoryNames) {
  return {
    regex: `^(\\.\\./)+(?!${ROUTE_PARAMETER_TYPES})(${directoryNames.join('|')})/`,
    message: 'That directory is in a higher layer; see docs/architecture.md.',
  };
}

/** The relative imports between different directories of the production source. */
function listDirectoryImports() {
  return ['src', 'domain/src', 'backend/src']
    .flatMap((root) =>
      readdirSync(join(import.meta.dirname, root), { recursive: true }).map(
        (path) => `${root}/${path.replaceAll(sep, '/')}`,
      ),
    )
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|\/test\//.test(path))
    .flatMap((path) =>
      typescript
        .preProcessFile(readFileSync(join(import.meta.dirname, path), 'utf8'))
        .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
        .map(({ fileName }) => ({ path, targetPath: posix.join(path, '..', fileName) })),
    )
    .filter(({ targetPath }) => !targetPath.match(ROUTE_PARAMETER_TYPES))
    .map((entry) => ({ ...entry, source: posix.dirname(entry.path), target: posix.dirname(entry.targetPath) }))
    .filter(({ source, target }) => source !== target);
}

/** One zone for each direction of each pair of directories that import each other. */
function listMutualImportZones() {
  const imports = listDirectoryImports();
  const edges = new Set(imports.map(({ source, target }) => `${source} ${target}`));
  return imports
    .filter(({ source, target }) => edges.has(`${target} ${source}`))
    .map(({ path, targetPath, source, target }) => ({
      target: path,
      from: targetPath,
      message: `${source} and ${target} import each other.`,
    }));
}

/** The ESLint configurations that enforce the layout in all files but `testFiles`. */
export function createImportRules(testFiles) {
  const restrictImports = (files, patterns) => ({
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  });
  const restrictLayers = (root, layers, patterns) =>
    layers
      .slice(1)
      .map((layer, index) =>
        restrictImports([`${root}/${layer}/**`], [...patterns, createLayerPattern(layers.slice(0, index + 1))]),
      );
  const aboveServices = createLayerPattern(APP_LAYERS.slice(0, APP_LAYERS.indexOf('services')));
  const backendRestrictions = [DEV_IMPORTS, APP_IMPORTS, OWN_PACKAGE_IMPORTS];
  const zones = listMutualImportZones();
  return [
    restrictImports(['index.ts', 'App.tsx', 'src/**'], APP_RESTRICTIONS),
    restrictLayers('src', APP_LAYERS, APP_RESTRICTIONS),
    restrictImports(['src/services/api/**'], [...PORTABILITY_RESTRICTIONS, aboveServices]),
    restrictImports(['src/services/native/**'], [...BUNDLE_RESTRICTIONS, aboveServices]),
    restrictImports(['backend/**'], backendRestrictions),
    restrictLayers('backend/src', BACKEND_LAYERS, backendRestrictions),
    restrictImports(
      ['backend/src/platform/**'],
      [...backendRestrictions, createLayerPattern(BACKEND_LAYERS.slice(0, BACKEND_LAYERS.indexOf('repositories')))],
    ),
    restrictImports(['domain/**'], [...BUNDLE_RESTRICTIONS, APP_IMPORTS, IO_IMPORTS]),
    zones.length > 0
      ? { rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] } }
      : [],
  ];
}
