import { getStartWindowPhase, type Race } from '@chipless/core';

import { type ActiveRun, createActiveRun } from './activeRun';
import { createRunRace } from './createRunRace';
import { readLocationAccess, requestLocationAccess } from './locationAccess';
import type { SerialWriter } from './serialWriter';
import type { RecorderContext, StartFailure, StartOptions } from './types';
import type { Account } from '../account/session';
import { NO_CLOCK_OFFSETS, type RunRecord } from '../runStorage/runRecord';
import { createRunRepository } from '../runStorage/runRepository';

/** Returns the account that may start a run at `nowMs`, or the reason why none may. */
function authorizeStart(
  { session }: RecorderContext,
  race: Race | null,
  nowMs: number,
): Account | StartFailure {
  const { account } = session.store.getState();
  if (!account?.user.locationConsent) return 'consentMissing';
  return race && getStartWindowPhase(race, nowMs) !== 'open' ? 'outsideStartWindow' : account;
}

/** Stores the run before GPS starts, so that the task always finds it. */
async function createRun(
  context: RecorderContext,
  race: Race | null,
  startedAt: number,
): Promise<ActiveRun | StartFailure> {
  const { device, storage } = context;
  // The consent or the start window can have ended during the prompts.
  const account = authorizeStart(context, race, startedAt);
  if (typeof account === 'string') return account;

  const access = await readLocationAccess(device.location);
  const repository = createRunRepository(storage, account.user.id);
  const record: RunRecord = {
    id: device.createUuid(),
    source: 'gps',
    status: 'recording',
    startedAt,
    timeZone: device.getTimeZone(),
    race: race && createRunRace(race),
    segments: [{ startedAt, endedAt: null }],
    clockOffsets: NO_CLOCK_OFFSETS,
  };
  await repository.writeRecord(record);

  const failure = storage.hasWriteFailure()
    ? 'storageFailed'
    : await device.location.startUpdates().then(
        () => null,
        () => 'gpsRefused' as const,
      );
  if (failure === null) return { ...createActiveRun(repository, record), access };
  await repository.removeRecord(record.id);
  return failure;
}

/** Resolves to null once a run is open. The prompts come before the writer, which they would block. */
export async function startRun(
  context: RecorderContext,
  writer: SerialWriter,
  options: StartOptions,
): Promise<StartFailure | null> {
  await writer.enqueueUpdate((run) => run);
  const state = writer.store.getState();
  if (state.status !== 'ready') return 'storageFailed';
  if (state.run) return null;

  const account = authorizeStart(context, options.race, Date.now());
  if (typeof account === 'string') return account;
  let failure = await requestLocationAccess(context.device, options);
  if (failure) return failure;

  const startedAt = Date.now();
  await writer.enqueueUpdate(async (run) => {
    const result = run ?? (await createRun(context, options.race, startedAt));
    if (typeof result !== 'string') return result;
    failure = result;
    return null;
  });
  return failure;
}
