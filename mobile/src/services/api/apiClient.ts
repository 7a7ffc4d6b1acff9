import type {
  Challenge,
  CreateChallengeRequest,
  CreateRaceRequest,
  CreateRegistrationRequest,
  CreateRunRequest,
  HomeSummary,
  LoginRequest,
  Page,
  PointBatch,
  Race,
  RaceSummary,
  Ranking,
  Registration,
  Run,
  RunSummary,
  Segment,
  SignInReply,
  UpdateRaceRequest,
  UpdateUserRequest,
  User,
  VerifyCodeRequest,
  WeeklySummary,
} from '@chipless/core';

import { createHttpClient, type HttpClientOptions } from './httpClient';

const GPX_UPLOAD_TIMEOUT_MS = 60_000;

/** One method for each route. A client is bound to one token, so it never acts as another account. */
export interface ApiClient {
  requestCode(email: string): Promise<void>;
  verifyCode(body: VerifyCodeRequest): Promise<SignInReply>;
  verifyPassword(body: LoginRequest): Promise<SignInReply>;
  revokeToken(): Promise<void>;

  getUser(): Promise<User>;
  updateUser(body: UpdateUserRequest): Promise<User>;
  setPassword(password: string): Promise<void>;
  deleteUser(): Promise<void>;
  deleteTracks(): Promise<void>;
  getHomeSummary(timeZone: string): Promise<HomeSummary>;
  getWeeklySummary(timeZone: string): Promise<WeeklySummary>;

  listRaces(cursor?: string): Promise<Page<RaceSummary>>;
  listRegisteredRaces(): Promise<RaceSummary[]>;
  listOrganizedRaces(cursor?: string): Promise<Page<RaceSummary>>;
  getRace(raceId: string): Promise<Race>;
  createRace(body: CreateRaceRequest): Promise<Race>;
  updateRace(raceId: string, body: UpdateRaceRequest): Promise<Race>;
  updateCheckpoints(raceId: string, distancesFromStartM: number[]): Promise<Race>;
  deleteRace(raceId: string): Promise<void>;
  publishRace(raceId: string): Promise<Race>;
  closeRace(raceId: string): Promise<Race>;
  getRanking(slug: string): Promise<Ranking>;

  createRegistration(raceId: string, body: CreateRegistrationRequest): Promise<Registration>;
  listRegistrations(raceId: string): Promise<Registration[]>;
  exportRegistrations(raceId: string): Promise<Uint8Array>;
  updateBib(registrationId: string, bib: number): Promise<Registration>;
  withdrawRegistration(registrationId: string): Promise<Registration>;
  setDisqualification(registrationId: string, reason: string): Promise<Registration>;
  clearDisqualification(registrationId: string): Promise<Registration>;

  listRuns(cursor?: string): Promise<Page<RunSummary>>;
  listImportedSourceIds(): Promise<string[]>;
  getRun(runId: string): Promise<Run>;
  createRun(body: CreateRunRequest, signal?: AbortSignal): Promise<Run>;
  uploadPoints(runId: string, body: PointBatch, signal?: AbortSignal): Promise<void>;
  finishRun(runId: string, segments: Segment[], signal?: AbortSignal): Promise<Run>;
  submitRun(runId: string, raceId: string): Promise<Run>;
  deleteRun(runId: string, signal?: AbortSignal): Promise<void>;

  listChallenges(timeZone: string): Promise<Challenge[]>;
  createChallenge(body: CreateChallengeRequest): Promise<Challenge>;
  joinChallenge(challengeId: string): Promise<Challenge>;
}

function formatQuery(name: string, value: string | undefined): string {
  return value === undefined ? '' : `?${name}=${encodeURIComponent(value)}`;
}

export function createApiClient(options: HttpClientOptions): ApiClient {
  const sendRequest = createHttpClient(options);
  return {
    requestCode: (email) => sendRequest('POST', '/auth/code', { body: { email } }),
    verifyCode: (body) => sendRequest('POST', '/auth/verify', { body }),
    verifyPassword: (body) => sendRequest('POST', '/auth/login', { body }),
    revokeToken: () => sendRequest('DELETE', '/me/token'),

    getUser: () => sendRequest('GET', '/me'),
    updateUser: (body) => sendRequest('PATCH', '/me', { body }),
    setPassword: (password) => sendRequest('PUT', '/me/password', { body: { password } }),
    deleteUser: () => sendRequest('DELETE', '/me'),
    deleteTracks: () => sendRequest('DELETE', '/me/tracks'),
    getHomeSummary: (timeZone) =>
      sendRequest('GET', `/me/home${formatQuery('timeZone', timeZone)}`),
    getWeeklySummary: (timeZone) =>
      sendRequest('GET', `/me/week${formatQuery('timeZone', timeZone)}`),

    listRaces: (cursor) => sendRequest('GET', `/races${formatQuery('cursor', cursor)}`),
    listRegisteredRaces: () => sendRequest('GET', '/me/registered-races'),
    listOrganizedRaces: (cursor) =>
      sendRequest('GET', `/me/organized-races${formatQuery('cursor', cursor)}`),
    getRace: (id) => sendRequest('GET', `/races/${id}`),
    createRace: (body) => sendRequest('POST', '/races', { body, timeoutMs: GPX_UPLOAD_TIMEOUT_MS }),
    updateRace: (id, body) =>
      sendRequest('PUT', `/races/${id}`, { body, timeoutMs: GPX_UPLOAD_TIMEOUT_MS }),
    updateCheckpoints: (id, distancesFromStartM) =>
      sendRequest('PUT', `/races/${id}/checkpoints`, { body: { distancesFromStartM } }),
    deleteRace: (id) => sendRequest('DELETE', `/races/${id}`),
    publishRace: (id) => sendRequest('POST', `/races/${id}/publish`),
    closeRace: (id) => sendRequest('POST', `/races/${id}/close`),
    getRanking: (slug) => sendRequest('GET', `/races/${slug}/ranking`),

    createRegistration: (id, body) => sendRequest('POST', `/races/${id}/registrations`, { body }),
    listRegistrations: (id) => sendRequest('GET', `/races/${id}/registrations`),
    exportRegistrations: (id) =>
      sendRequest('GET', `/races/${id}/registrations.csv`, { responseType: 'bytes' }),
    updateBib: (id, bib) => sendRequest('PUT', `/registrations/${id}/bib`, { body: { bib } }),
    withdrawRegistration: (id) => sendRequest('POST', `/registrations/${id}/withdraw`),
    setDisqualification: (id, reason) =>
      sendRequest('PUT', `/registrations/${id}/disqualification`, { body: { reason } }),
    clearDisqualification: (id) => sendRequest('DELETE', `/registrations/${id}/disqualification`),

    listRuns: (cursor) => sendRequest('GET', `/runs${formatQuery('cursor', cursor)}`),
    listImportedSourceIds: () => sendRequest('GET', '/me/imported-source-ids'),
    getRun: (id) => sendRequest('GET', `/runs/${id}`),
    createRun: (body, signal) => sendRequest('POST', '/runs', { body, signal }),
    uploadPoints: (id, body, signal) => sendRequest('POST', `/runs/${id}/points`, { body, signal }),
    finishRun: (id, segments, signal) =>
      sendRequest('POST', `/runs/${id}/finish`, { body: { segments }, signal }),
    submitRun: (id, raceId) => sendRequest('POST', `/runs/${id}/submit`, { body: { raceId } }),
    deleteRun: (id, signal) => sendRequest('DELETE', `/runs/${id}`, { signal }),

    listChallenges: (timeZone) =>
      sendRequest('GET', `/challenges${formatQuery('timeZone', timeZone)}`),
    createChallenge: (body) => sendRequest('POST', '/challenges', { body }),
    joinChallenge: (id) => sendRequest('POST', `/challenges/${id}/join`),
  };
}
