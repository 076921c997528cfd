import { join } from 'node:path';
import { runCommand } from '../command';
import { MODELS } from '../models/manifest';
import { obtainModel } from '../models/obtain';
import { expo, EXPO_ENV, ROOT, run } from '../project';
import { orderModel } from './orderModel';
import { patchLlama } from './patchLlama';
import { findAndroidSdk, type PhonePlatform, requireToolchain } from './toolchain';

const HELP = `Usage: npm run android [-- OPTIONS]
       npm run ios [-- OPTIONS]

Gets the model, patches llama.rn, generates the native project, builds it and starts the app.

  --release             the app as it ships: JavaScript built in, and on Android no network permission
  --device              choose a connected phone from a list
  --model NAME_OR_PATH  default ${MODELS[0].name}; a phone build never falls back to another
  --store               Android: build a bundle for Google Play, with the model in an asset pack
  --project-only        stop after generating the native project; needs no SDK`;

const OPTIONS = {
  release: { type: 'boolean' },
  device: { type: 'boolean' },
  model: { type: 'string', default: process.env.CHALKLINE_MODEL || MODELS[0].name },
  store: { type: 'boolean', default: false },
  'project-only': { type: 'boolean' },
} as const;

const RELEASE_FLAGS = { android: ['--variant', 'release'], ios: ['--configuration', 'Release'] };

function buildStoreBundle(): void {
  const isWindows = process.platform === 'win32';
  run(isWindows ? 'gradlew.bat' : './gradlew', [':app:bundleRelease'], 'Gradle failed.', {
    cwd: join(ROOT, 'android'),
    // Gradle runs the Expo CLI to bundle the JavaScript.
    env: { ...process.env, ...EXPO_ENV, ANDROID_HOME: findAndroidSdk() },
    shell: isWindows,
  });
  console.log('The bundle is in android/app/build/outputs/bundle/release.');
}

runCommand(HELP, OPTIONS, async ({ values, positionals }) => {
  if (positionals.length > 1) throw new Error(`"${positionals[1]}" is not an option.\n\n${HELP}`);
  const platform = positionals[0] as PhonePlatform;
  if (values.store && platform === 'ios')
    throw new Error('--store is for Android. For iOS, archive the project in Xcode.');
  if (!values['project-only']) requireToolchain(platform);

  const model = await obtainModel(values.model).catch((error: Error) => {
    throw new Error(
      `${error.message}\nTo bundle another model, name it with --model (npm run model -- --help lists them).`,
    );
  });
  console.log(`Bundling ${model.name} (${model.licenceName})`);
  await orderModel(ROOT, model, values.store);
  patchLlama();
  expo(['prebuild', '--platform', platform, '--no-install']);

  if (values['project-only']) return;
  if (values.store) return buildStoreBundle();
  expo([
    `run:${platform}`,
    ...(values.release ? RELEASE_FLAGS[platform] : []),
    ...(values.device ? ['--device'] : []),
  ]);
});
