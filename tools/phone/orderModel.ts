import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MODEL_FILE, MODEL_RECORD_FILE, type ModelRecord } from '@/device/modelRecord';
import { BATCH_SIZE, CONTEXT_SIZE } from '@/engines/runtime';
import { type BundleOrder, ORDER_FILE } from '../../plugins/withBundledModel';
import { hashFile } from '../models/hub';
import type { Model } from '../models/install';

const MEMORY_MARGIN = 1.1;

async function estimateMemory({ path, bytes }: Model): Promise<number> {
  const { getLlama, GgmlType, GgufInsights, readGgufFileInfo } = await import('node-llama-cpp');
  const llama = await getLlama({ gpu: false, build: 'never' });
  try {
    const insights = await GgufInsights.from(await readGgufFileInfo(path), llama);
    if (insights.modelSize > bytes) throw new Error(`${path} is cut short.`);
    const context = await insights.estimateContextResourceRequirementsV2({
      contextSize: CONTEXT_SIZE,
      batchSize: BATCH_SIZE,
      modelGpuLayers: 0,
      flashAttention: true,
      kvCacheKeyType: GgmlType.Q8_0,
      kvCacheValueType: GgmlType.Q8_0,
    });
    return Math.ceil(MEMORY_MARGIN * (bytes + context.cpuRam));
  } finally {
    await llama.dispose();
  }
}

/** Checks the file in full, since llama.rn loads damaged weights without complaint. */
async function recordModel(model: Model): Promise<ModelRecord> {
  const { path, sha256, ...facts } = model;
  if (!facts.licenceText) {
    throw new Error(
      `The app must carry the licence of ${facts.name}. Put its text in ${path.replace(/(\.gguf)?$/i, '.LICENSE')} and name the GGUF by its path.`,
    );
  }
  if (sha256 && (await hashFile(path, 'sha256')) !== sha256) {
    throw new Error(`${path} is damaged. Delete it and run the command again.`);
  }
  return { ...facts, md5: await hashFile(path, 'md5'), memoryBytes: await estimateMemory(model) };
}

/** Tells the config plugin what to bundle at the next prebuild of `projectRoot`. */
export async function orderModel(projectRoot: string, model: Model, useAssetPack: boolean): Promise<void> {
  const orderPath = join(projectRoot, ORDER_FILE);
  const recordPath = join(dirname(orderPath), MODEL_RECORD_FILE);
  const order: BundleOrder = {
    files: { [MODEL_FILE]: model.path, [MODEL_RECORD_FILE]: recordPath },
    useAssetPack,
  };
  mkdirSync(dirname(orderPath), { recursive: true });
  writeFileSync(recordPath, JSON.stringify(await recordModel(model)));
  writeFileSync(orderPath, JSON.stringify(order));
}
