import { join } from 'node:path';
import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  },
};

/** Takes INTERNET from Android release builds. `blockedPermissions` would also cut debug builds off from Metro. */
const withNoNetwork: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: RELEASE_MANIFEST });
      return mod;
    },
  ]);

export default withNoNetwork;
