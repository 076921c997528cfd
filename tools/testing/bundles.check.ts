import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { exportBundles } from '../phone/exportBundles';

const NOT_FOR_PHONES =
  /src\/engines\/(node|browser|scripted|hostProtocol)\.ts|^\/?src\/.*(\.web\.tsx?$|\/testing\/)|^\/?tools\/|node-llama-cpp|react-native-web\//;

it('both phone bundles compile, with llama.rn and no other engine', () => {
  for (const { platform, sourceMap } of exportBundles()) {
    const sources = JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(path =>
      path.replaceAll('\\', '/'),
    );
    for (const needed of ['src/engines/phone.ts', 'node_modules/llama.rn/']) {
      assert.ok(
        sources.some(path => path.includes(needed)),
        `${platform} lacks ${needed}`,
      );
    }
    assert.deepEqual(
      sources.filter(path => NOT_FOR_PHONES.test(path)),
      [],
    );
  }
});
