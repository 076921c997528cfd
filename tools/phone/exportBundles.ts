import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expo, ROOT } from '../project';
import type { PhonePlatform } from './toolchain';

/** Paths are absolute. */
export type Bundle = { platform: PhonePlatform; bytecode: string; sourceMap: string; assets: string[] };

type Metadata = { fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }> };

const PLATFORMS: PhonePlatform[] = ['android', 'ios'];

// Expo exports only into the project's own folder.
const FOLDER = join(ROOT, 'dist-phone');

/** Compiles both phones' JavaScript as a release build would. */
export function exportBundles(): Bundle[] {
  rmSync(FOLDER, { recursive: true, force: true });
  const platforms = PLATFORMS.flatMap(platform => ['--platform', platform]);
  expo(['export', ...platforms, '--source-maps', '--output-dir', FOLDER], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata }: Metadata = JSON.parse(readFileSync(join(FOLDER, 'metadata.json'), 'utf8'));
  return PLATFORMS.map(platform => {
    const { bundle, assets } = fileMetadata[platform];
    const bytecode = join(FOLDER, bundle);
    return {
      platform,
      bytecode,
      sourceMap: `${bytecode}.map`,
      assets: assets.map(({ path }) => join(FOLDER, path)),
    };
  });
}
