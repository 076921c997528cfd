import { constants, copyFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withGradleProperties,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
  withSettingsGradle,
  withXcodeProject,
} from 'expo/config-plugins';

export const ORDER_FILE = '.expo/bundled-model.json';

/** What `npm run android` and `npm run ios` leave in ORDER_FILE for this plugin. */
export type BundleOrder = {
  /** The name of each file in the app, and the path to copy it from. */
  files: Record<string, string>;
  /** Google Play takes a file of this size only in an asset pack. */
  useAssetPack: boolean;
};

const PACK = 'coach_model';

const PACK_GRADLE = `apply plugin: "com.android.asset-pack"

assetPack {
    packName = "${PACK}"
    dynamicDelivery {
        deliveryType = "install-time"
    }
}
`;

function readOrder(projectRoot: string): BundleOrder {
  const path = join(projectRoot, ORDER_FILE);
  if (!existsSync(path)) {
    throw new Error('The app would have no coach. Build it with "npm run android" or "npm run ios".');
  }
  return JSON.parse(readFileSync(path, 'utf8'));
}

function copyFiles({ files }: BundleOrder, folder: string): void {
  mkdirSync(folder, { recursive: true });
  for (const [name, source] of Object.entries(files)) {
    copyFileSync(source, join(folder, name), constants.COPYFILE_FICLONE);
  }
}

const withAndroidAssets: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const order = readOrder(mod.modRequest.projectRoot);
      const gradleModule = join(mod.modRequest.platformProjectRoot, order.useAssetPack ? PACK : 'app');
      copyFiles(order, join(gradleModule, 'src/main/assets'));
      if (order.useAssetPack) writeFileSync(join(gradleModule, 'build.gradle'), PACK_GRADLE);
      return mod;
    },
  ]);

const withAndroidPackaging: ConfigPlugin = config =>
  withAppBuildGradle(config, mod => {
    const { useAssetPack } = readOrder(mod.modRequest.projectRoot);
    // Weights hardly compress, and Android would have to inflate the whole asset to tell its size.
    mod.modResults.contents += '\nandroid { androidResources { noCompress "gguf" } }\n';
    if (useAssetPack) mod.modResults.contents += `android { assetPacks = [":${PACK}"] }\n`;
    return mod;
  });

// Packaging may hold a whole asset in memory, and the template's 2 GB would leave little beside the model.
const withLargerGradleHeap: ConfigPlugin = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4g -XX:MaxMetaspaceSize=1g',
    );
    return mod;
  });

const withAndroidPackModule: ConfigPlugin = config =>
  withSettingsGradle(config, mod => {
    if (readOrder(mod.modRequest.projectRoot).useAssetPack)
      mod.modResults.contents += `\ninclude ':${PACK}'\n`;
    return mod;
  });

const withIosResources: ConfigPlugin = config =>
  withXcodeProject(config, mod => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const order = readOrder(projectRoot);
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    copyFiles(order, join(platformProjectRoot, groupName));
    for (const name of Object.keys(order.files)) {
      const filepath = `${groupName}/${name}`;
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        project: mod.modResults,
        isBuildFile: true,
      });
    }
    return mod;
  });

/** Puts the model into the native projects. Metro cannot carry a file of this size. */
const withBundledModel: ConfigPlugin = config =>
  withPlugins(config, [
    withAndroidAssets,
    withAndroidPackaging,
    withLargerGradleHeap,
    withAndroidPackModule,
    withIosResources,
  ]);

export default withBundledModel;
