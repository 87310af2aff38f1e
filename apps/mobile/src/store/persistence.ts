import * as v from 'valibot';
import type { Runtime } from './runtime';
import type { StoredFormat } from './stored-formats';

const envelopeSchema = v.pipe(v.string(), v.parseJson(), v.object({ formatVersion: v.number(), value: v.unknown() }));

/** Resolves with undefined for an absent or corrupt value. Rejects if a value may exist but cannot be read. */
export async function readValue<Value>(runtime: Runtime, format: StoredFormat<Value>): Promise<Value | undefined> {
  const envelope = v.safeParse(envelopeSchema, await runtime.dependencies.storage.getItem(format.key));
  if (!envelope.success) return undefined;
  const { formatVersion, value } = envelope.output;
  if (formatVersion > format.formatVersion) {
    throw new Error(`${format.key} has formatVersion ${formatVersion}; this release reads ${format.formatVersion}`);
  }
  const result = v.safeParse(format.schema, value);
  return result.success ? result.output : undefined;
}

export function writeValue<Value>(runtime: Runtime, format: StoredFormat<Value>, value: Value): Promise<void> {
  return runtime.dependencies.storage.setItem(
    format.key,
    JSON.stringify({ formatVersion: format.formatVersion, value }),
  );
}

/** Runs saves in order. A failure is recorded in the state, which shows a warning; the promise never rejects. */
export function enqueueSave({ store, saveQueue }: Runtime, key: string, save: () => Promise<void>): Promise<void> {
  return saveQueue.enqueue(async () => {
    try {
      await save();
      const { [key]: failedSave, ...failedSaves } = store.getState().failedSaves;
      if (failedSave) store.setState({ failedSaves, isStorageWarningDismissed: false });
    } catch {
      store.setState((state) => ({ failedSaves: { ...state.failedSaves, [key]: save } }));
    }
  });
}

export function saveValue<Value>(runtime: Runtime, format: StoredFormat<Value>, value: Value): void {
  void enqueueSave(runtime, format.key, () => writeValue(runtime, format, value));
}

export async function retryFailedSaves(runtime: Runtime): Promise<void> {
  // A queued save may supersede a failed one, so the failures are read once the queue has drained.
  await runtime.saveQueue.enqueue(() => Promise.resolve());
  const failedSaves = Object.entries(runtime.store.getState().failedSaves);
  await Promise.all(failedSaves.map(([key, save]) => enqueueSave(runtime, key, save)));
}

export function dismissStorageWarning({ store }: Runtime): void {
  store.setState({ isStorageWarningDismissed: true });
}
