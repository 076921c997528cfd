import { join } from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// From Android 12, `allowBackup: false` alone no longer stops a transfer to a new phone.
const withAndroidRules: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const everything = { exclude: DOMAINS.map(domain => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
      });
      return mod;
    },
  ]);

const withAndroidAttributes: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RULES}`,
    });
    return mod;
  });

// MMKV keeps its files in Documents/mmkv. The mark on a folder covers all that is in it.
const EXCLUDE_STORE = `    var store = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: store, withIntermediateDirectories: true)
    try? store.setResourceValues(noBackup)`;

const withIosExclusion: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_STORE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-backup',
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps the log and the chat out of system backups, on both platforms. */
const withNoBackup: ConfigPlugin = config =>
  withPlugins(config, [withAndroidRules, withAndroidAttributes, withIosExclusion]);

export default withNoBackup;
