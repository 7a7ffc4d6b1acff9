import type { RunRecord } from './runRecord';
import { getAccountStorage } from '../account/session';
import type { KeyValueStorage } from '../device/storage';
import { createScopedStorage } from '../storage/createScopedStorage';
import { readJson, writeJson } from '../storage/json';

/** Queued runs outlive app updates. A new format needs a new version and a reader for this one. */
const RUNS_KEY_PREFIX = 'runs/v1/';

const RECORD_KEY = 'record';
const DELETION_KEY = 'deletion';

interface StoredRuns {
  /** Oldest first, without deleted runs. */
  records: RunRecord[];
  deletedRunIds: string[];
}

/** The runs of one account that the server has not acknowledged. A run exists while its record does. */
export interface RunRepository {
  /** The keys of one run: its point log, snapshot and upload progress. */
  getRunStorage(runId: string): KeyValueStorage;
  listRuns(): Promise<StoredRuns>;
  readRecord(runId: string): Promise<RunRecord | null>;
  writeRecord(record: RunRecord): Promise<void>;
  /** Comes before `removeOrphanedKeys`, since removing several keys is not atomic on iOS. */
  removeRecord(runId: string): Promise<void>;
  /** The mark outlives the run's data, so that the deletion can reach the server later. */
  writeDeletionMark(runId: string): Promise<void>;
  removeDeletionMark(runId: string): Promise<void>;
  /** Removes the data of each run that has a deletion mark or no record. */
  removeOrphanedKeys(): Promise<void>;
}

function filterRunIds(keys: readonly string[], runKey: string): string[] {
  const suffix = `/${runKey}`;
  return keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
}

export function createRunRepository(deviceStorage: KeyValueStorage, userId: string): RunRepository {
  const storage = createScopedStorage(getAccountStorage(deviceStorage, userId), RUNS_KEY_PREFIX);

  function getRunStorage(runId: string): KeyValueStorage {
    return createScopedStorage(storage, `${runId}/`);
  }

  function readRecord(runId: string): Promise<RunRecord | null> {
    return readJson(getRunStorage(runId), RECORD_KEY);
  }

  async function readRuns(keys: readonly string[]): Promise<StoredRuns> {
    const deletedRunIds = filterRunIds(keys, DELETION_KEY);
    const runIds = filterRunIds(keys, RECORD_KEY).filter((id) => !deletedRunIds.includes(id));
    const records = (await Promise.all(runIds.map(readRecord)))
      .filter((record) => record !== null)
      .sort((first, second) => first.startedAt - second.startedAt);
    return { records, deletedRunIds };
  }

  return {
    getRunStorage,
    readRecord,
    listRuns: async () => readRuns(await storage.getAllKeys()),
    writeRecord: (record) => writeJson(getRunStorage(record.id), RECORD_KEY, record),
    removeRecord: (runId) => getRunStorage(runId).multiRemove([RECORD_KEY]),
    writeDeletionMark: (runId) => writeJson(getRunStorage(runId), DELETION_KEY, true),
    removeDeletionMark: (runId) => getRunStorage(runId).multiRemove([DELETION_KEY]),
    async removeOrphanedKeys() {
      const keys = await storage.getAllKeys();
      const { records } = await readRuns(keys);
      await storage.multiRemove(
        keys.filter(
          (key) => !key.endsWith(DELETION_KEY) && !records.some(({ id }) => key.startsWith(id)),
        ),
      );
    },
  };
}
