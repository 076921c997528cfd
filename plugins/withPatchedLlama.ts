import {
  type ConfigPlugin,
  withAppBuildGradle,
  withGradleProperties,
  withPlugins,
  withPodfile,
} from 'expo/config-plugins';

const SOURCE = 'node_modules/llama.rn/cpp/rn-completion.cpp';
/** A comment that patches/llama.rn+0.12.9.patch adds. */
const PATCH_MARK = 'Chalkline: the prompt is never logged';
const REFUSAL = 'llama.rn is not patched and would log the chat. Run: npx patch-package';

// Installing packages undoes the patch, so the native builds check for themselves.
const GRADLE_GUARD = `
if (!rootProject.file("../${SOURCE}").text.contains("${PATCH_MARK}")) {
    throw new GradleException("${REFUSAL}")
}
`;

const PODFILE_OPENING = `ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'
raise '${REFUSAL}' unless File.binread(File.join(__dir__, '../${SOURCE}')).include?('${PATCH_MARK}')

`;

const withAndroidSourceBuild: ConfigPlugin = config =>
  withGradleProperties(config, mod => {
    mod.modResults.push({ type: 'property', key: 'rnllamaBuildFromSource', value: 'true' });
    return mod;
  });

const withAndroidGuard: ConfigPlugin = config =>
  withAppBuildGradle(config, mod => {
    mod.modResults.contents += GRADLE_GUARD;
    return mod;
  });

const withIosSourceBuild: ConfigPlugin = config =>
  withPodfile(config, mod => {
    mod.modResults.contents = PODFILE_OPENING + mod.modResults.contents;
    return mod;
  });

/** llama.rn's prebuilt libraries write every prompt to the system log, so its patched source is compiled. */
const withPatchedLlama: ConfigPlugin = config =>
  withPlugins(config, [withAndroidSourceBuild, withAndroidGuard, withIosSourceBuild]);

export default withPatchedLlama;
