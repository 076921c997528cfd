import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { IOSConfig, XML } from 'expo/config-plugins';
import { MODEL_FILE, MODEL_RECORD_FILE } from '@/device/modelRecord';
import { TEST_MODEL } from '../models/manifest';
import { obtainModel } from '../models/obtain';
import { orderModel } from '../phone/orderModel';
import { patchLlama } from '../phone/patchLlama';
import { expo, ROOT } from '../project';

const COPIED = ['app.json', 'package.json', 'plugins', 'assets/icon.png', 'assets/adaptive-icon.png'];
const QUIET = { stdio: 'ignore' };
const LLAMA_SOURCE = 'node_modules/llama.rn/cpp/rn-completion.cpp';

const scratch = mkdtempSync(join(tmpdir(), 'chalkline-prebuild-'));
after(() => rmSync(scratch, { recursive: true }));

const inScratch = path => join(scratch, path);
const read = path => readFileSync(inScratch(path), 'utf8');
const readXml = path => XML.readXMLAsync({ path: inScratch(path) });
const prebuild = (platform, options) =>
  expo(['prebuild', '--no-install', '--platform', platform], { cwd: scratch, ...options });

async function permissionsIn(path, action) {
  const entries = (await readXml(path)).manifest?.['uses-permission'] ?? [];
  return entries.filter(({ $ }) => $['tools:node'] === action).map(({ $ }) => $['android:name']);
}

function assertHoldsModel(folder) {
  const record = JSON.parse(read(`${folder}/${MODEL_RECORD_FILE}`));
  const model = readFileSync(inScratch(`${folder}/${MODEL_FILE}`));
  assert.equal(model.toString('latin1', 0, 4), 'GGUF');
  assert.deepEqual([record.bytes, record.md5], [model.length, createHash('md5').update(model).digest('hex')]);
  assert.ok(record.memoryBytes > 1.1 * record.bytes && record.memoryBytes < 2 * record.bytes);
  assert.match(record.licenceText, /Apache License/);
  assert.equal(record.path, undefined);
}

const installed = Object.keys(
  JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8')).packages,
).filter(Boolean);

describe('native projects', () => {
  before(() => {
    for (const path of COPIED) cpSync(join(ROOT, path), inScratch(path), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules'), inScratch('node_modules'), 'junction');
  });

  it('are refused without a model', () => {
    for (const platform of ['android', 'ios'])
      assert.throws(() => prebuild(platform, QUIET), /prebuild failed/);
  });

  describe('with a model', () => {
    before(async () => {
      await orderModel(scratch, await obtainModel(TEST_MODEL), false);
      patchLlama();
      prebuild('all');
    });

    it('Android holds it as an uncompressed asset, with its licence', () => {
      assertHoldsModel('android/app/src/main/assets');
      assert.match(read('android/app/build.gradle'), /noCompress "gguf"/);
      assert.doesNotMatch(read('android/app/build.gradle'), /assetPacks/);
    });

    it('iOS holds it as a resource, and may use more memory', () => {
      assertHoldsModel('ios/Chalkline');
      const project = IOSConfig.XcodeUtils.getPbxproj(scratch);
      const resources = project.pbxResourcesBuildPhaseObj().files.map(file => file.comment);
      for (const name of [MODEL_FILE, MODEL_RECORD_FILE])
        assert.ok(resources.includes(`${name} in Resources`));
      assert.match(read('ios/Chalkline/Chalkline.entitlements'), /increased-memory-limit/);
    });

    it("of all that the app and its libraries ask for, Android's release keeps only VIBRATE", async () => {
      const main = 'android/app/src/main/AndroidManifest.xml';
      const libraries = installed
        .map(folder => `${folder}/android/src/main/AndroidManifest.xml`)
        .filter(path => existsSync(inScratch(path)));
      assert.ok(libraries.length > 10);
      const asked = (
        await Promise.all([main, ...libraries].map(path => permissionsIn(path, undefined)))
      ).flat();
      const removedInDebug = await permissionsIn(main, 'remove');
      const removed = [
        ...removedInDebug,
        ...(await permissionsIn('android/app/src/release/AndroidManifest.xml', 'remove')),
      ];
      assert.deepEqual(
        [...new Set(asked.filter(name => !removed.includes(name)))],
        ['android.permission.VIBRATE'],
      );
      // Media3, under expo-video, adds these two from Maven. Its version 1.9.0 plays without either.
      for (const name of ['WAKE_LOCK', 'ACCESS_NETWORK_STATE'])
        assert.ok(removed.includes(`android.permission.${name}`));
      assert.ok(!removedInDebug.includes('android.permission.INTERNET'), 'a debug build needs Metro');
    });

    it('iOS asks for no permission', () => {
      assert.doesNotMatch(
        read('ios/Chalkline/Info.plist'),
        /UsageDescription|UIBackgroundModes|UIFileSharingEnabled/,
      );
    });

    it('Android leaves all data out of cloud backup and device transfer', async () => {
      const [{ $: application }] = (await readXml('android/app/src/main/AndroidManifest.xml')).manifest
        .application;
      assert.equal(application['android:allowBackup'], 'false');
      const rulesPath = `android/app/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`;
      const rules = (await readXml(rulesPath))['data-extraction-rules'];
      for (const kind of ['cloud-backup', 'device-transfer']) {
        assert.deepEqual(Object.keys(rules[kind][0]), ['exclude']);
        const excluded = rules[kind][0].exclude.map(({ $ }) => `${$.domain}/${$.path}`);
        for (const domain of ['root', 'file', 'sharedpref']) assert.ok(excluded.includes(`${domain}/.`));
      }
    });

    it("iOS leaves MMKV's folder out of backups before the app starts", () => {
      assert.match(
        read('ios/Chalkline/AppDelegate.swift'),
        /documentsDirectory.appendingPathComponent\("mmkv".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
      );
      assert.match(
        read('node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift'),
        /\.documentDirectory.*appendingPathComponent\("mmkv"/s,
      );
    });

    it('no update, push or telemetry module is installed', () => {
      const online =
        /expo-(updates|insights|observe|notifications|dev-client)|sentry|firebase|analytics|bugsnag/;
      assert.deepEqual(
        installed.filter(path => online.test(path)),
        [],
      );
    });

    it('llama.rn is compiled from source on both, and only if it is patched', () => {
      assert.match(read('android/gradle.properties'), /^rnllamaBuildFromSource=true$/m);
      // llama.rn generates its module's Java base class only with this.
      assert.match(read('android/gradle.properties'), /^newArchEnabled=true$/m);
      assert.match(read('ios/Podfile'), /^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$/m);
      const [, gradleMark] = read('android/app/build.gradle').match(
        /rn-completion\.cpp"\)\.text\.contains\("(.+?)"/,
      );
      const [, podMark] = read('ios/Podfile').match(/rn-completion\.cpp'\)\)\.include\?\('(.+?)'/);
      for (const mark of [gradleMark, podMark]) assert.ok(read(LLAMA_SOURCE).includes(mark));
    });

    it('no log line of the patched llama.rn holds tokens or text', () => {
      // LOG_VERBOSE is compiled out.
      const logLines = read(LLAMA_SOURCE).match(/LOG_(INFO|WARNING|ERROR)\(.*?\);/gs);
      assert.ok(logLines.length > 10);
      assert.deepEqual(
        logLines.filter(line => /c_str\(\)/.test(line)),
        [],
      );
      // The chat parser reads every reply.
      assert.doesNotMatch(read('node_modules/llama.rn/cpp/common/chat.cpp'), /LOG_(INF|WRN|ERR)\(.*input/);
    });
  });

  it('a store build moves the model to an install-time asset pack', async () => {
    await orderModel(scratch, await obtainModel(TEST_MODEL), true);
    prebuild('android');
    assertHoldsModel('android/coach_model/src/main/assets');
    assert.ok(!existsSync(inScratch(`android/app/src/main/assets/${MODEL_FILE}`)));
    assert.match(read('android/coach_model/build.gradle'), /deliveryType = "install-time"/);
    assert.match(read('android/settings.gradle'), /include ':coach_model'/);
    assert.match(read('android/app/build.gradle'), /assetPacks = \[":coach_model"\]/);
  });
});
