import { os } from '../os';
import { healthConnectStore as store, toLength } from '../stores/healthConnect';

export const { ExerciseSegmentType, ExerciseType, SdkAvailabilityStatus } = jest.requireActual(
  'react-native-health-connect',
);

const PAGE_SIZE = 1000;

interface TimeRangeFilter {
  startTime: string;
  endTime?: string;
}

function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

function requireClient(): void {
  if (store.isInitialized) return;
  throw createNativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
}

function requirePermission(recordType: string): void {
  requireClient();
  if (store.grantedTypes.includes(recordType)) return;
  throw createNativeError('PERMISSION_ERROR', `No permission to read ${recordType}`);
}

function isInRange(epochMs: number, { startTime, endTime }: TimeRangeFilter): boolean {
  return epochMs >= Date.parse(startTime) && (!endTime || epochMs < Date.parse(endTime));
}

function findSession(id: string) {
  const session = store.sessions.find(({ metadata }) => metadata.id === id);
  if (!session) throw createNativeError('UNDERLYING_ERROR', 'No records');
  return session;
}

function withholdRoute(session: ReturnType<typeof findSession>) {
  if (store.canReadRoutes || session.exerciseRoute.type === 'NO_DATA') return session;
  return { ...session, exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } };
}

export async function getSdkStatus() {
  const { SDK_AVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } = SdkAvailabilityStatus;
  return store.isInstalled ? SDK_AVAILABLE : SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
}

export async function initialize() {
  if (!store.isInstalled) throw createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
  store.isInitialized = true;
  return true;
}

export async function getGrantedPermissions() {
  requireClient();
  return store.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

export async function requestPermission(permissions: { recordType: string }[]) {
  requireClient();
  const requestedTypes = permissions.map(({ recordType }) => recordType);
  if (requestedTypes.some((type) => !store.grantedTypes.includes(type))) {
    store.prompts.push('recordTypes');
    await os.process.showPrompt();
    store.grantedTypes = store.promptAnswers.recordTypes.filter((type) =>
      requestedTypes.includes(type),
    );
  }
  return getGrantedPermissions();
}

export async function readRecords(
  recordType: string,
  { timeRangeFilter, pageToken }: { timeRangeFilter: TimeRangeFilter; pageToken?: string },
) {
  requirePermission(recordType);
  const sessions = store.sessions.filter(({ startTime }) =>
    isInRange(Date.parse(startTime), timeRangeFilter),
  );
  const startIndex = Number(pageToken ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    records: sessions.slice(startIndex, endIndex).map(withholdRoute),
    pageToken: endIndex < sessions.length ? String(endIndex) : null,
  };
}

export async function readRecord(recordType: string, id: string) {
  requirePermission(recordType);
  return withholdRoute(findSession(id));
}

export async function requestExerciseRoute(id: string) {
  requireClient();
  store.prompts.push('route');
  await os.process.showPrompt();
  if (store.promptAnswers.route) return findSession(id).exerciseRoute.route;
  throw createNativeError('UNKNOWN_ERROR', 'Request to access exercise route denied');
}

export async function aggregateRecord(request: {
  recordType: string;
  timeRangeFilter: TimeRangeFilter;
  dataOriginFilter?: string[];
}) {
  requirePermission(request.recordType);
  const records = store.distances
    .filter(({ startedAt }) => isInRange(startedAt, request.timeRangeFilter))
    .filter(({ dataOrigin }) => request.dataOriginFilter?.includes(dataOrigin) ?? true);
  return {
    DISTANCE: toLength(records.reduce((sumM, { distanceM }) => sumM + distanceM, 0)),
    dataOrigins: records.map(({ dataOrigin }) => dataOrigin),
  };
}

export function openHealthConnectSettings() {
  if (!store.isInstalled) throw new Error('ActivityNotFoundException');
  os.openedSettings.push('androidx.health.ACTION_HEALTH_CONNECT_SETTINGS');
}
