import type { Role } from '@chipless/core';
import { type ApiClient, createApiClient } from '@chipless/mobile/src/services/api/apiClient';

import type { ConsoleMailer } from './consoleMailer';

export interface TestLogin {
  email: string;
  displayName: string;
  roles: Role[];
}

export const TEST_PASSWORD = 'chipless-dev';
export const RUNNER_LOGIN: TestLogin = {
  email: 'runner@chipless.test',
  displayName: 'Robin Vale',
  roles: ['runner'],
};
export const ORGANIZER_LOGIN: TestLogin = {
  email: 'organizer@chipless.test',
  displayName: 'Olive Marsh',
  roles: ['runner', 'organizer'],
};

export type OpenAccount = (login: TestLogin) => Promise<ApiClient>;

/** Returns a function that signs in through the API, and first creates the account if it is new. */
export function createAccountOpener(baseUrl: string, mailer: ConsoleMailer): OpenAccount {
  const anonymousApi = createApiClient({ baseUrl });

  async function createAccount({ email, ...profile }: TestLogin): Promise<ApiClient> {
    const [text] = await Promise.all([
      mailer.interceptMessage(email),
      anonymousApi.requestCode(email),
    ]);
    const { token } = await anonymousApi.verifyCode({ email, code: String(text.match(/\d{6}/)) });
    const api = createApiClient({ baseUrl, token });
    await api.updateUser({ ...profile, locationConsent: true });
    await api.setPassword(TEST_PASSWORD);
    return api;
  }

  return (login) =>
    anonymousApi.verifyPassword({ email: login.email, password: TEST_PASSWORD }).then(
      ({ token }) => createApiClient({ baseUrl, token }),
      () => createAccount(login),
    );
}
