import { launchSignedInPhone, type Phone } from '../../../../test';
import { writeCachedJson } from '../cache';

function getUser({ services }: Phone) {
  return services.session.requireAccount().user;
}

test('stays signed in after an offline launch', async () => {
  const phone = await launchSignedInPhone({ hasUi: false });
  await phone.setAirplaneMode(true);

  await phone.relaunchApp();

  expect(phone.services.session.store.getState().status).toBe('signedIn');
});

test('refreshes the cached profile on reconnection', async () => {
  const phone = await launchSignedInPhone({ hasUi: false });
  await phone.setAirplaneMode(true);
  await phone.user.patch('/me', { displayName: 'Ada Renamed' });

  await phone.setAirplaneMode(false);

  expect(getUser(phone).displayName).toBe('Ada Renamed');
});

test('does not let a slow refresh undo a withdrawal of consent', async () => {
  const phone = await launchSignedInPhone({ hasUi: false });
  const { session, accountActions } = phone.services;
  const staleUser = getUser(phone);
  jest.spyOn(session.requireAccount().api, 'getUser').mockImplementation(async () => {
    await accountActions.withdrawConsent();
    return { ...staleUser, displayName: 'Ada Renamed' };
  });

  await session.refreshUser();

  expect(getUser(phone).locationConsent).toBe(false);
});

test('revokes the token at sign-out', async () => {
  const phone = await launchSignedInPhone({ hasUi: false });

  await phone.services.accountActions.signOut();
  await phone.waitUntilIdle();

  expect((await phone.user.get('/me')).status).toBe(401);
});

test('removes the profile from the phone at sign-out', async () => {
  const phone = await launchSignedInPhone({ hasUi: false });

  await phone.services.accountActions.signOut();

  expect(JSON.stringify([...phone.storage.items])).not.toContain(phone.user.email);
});

test('does not cache a reply that arrives after the account is deleted', async () => {
  const phone = await launchSignedInPhone({ hasUi: false });
  const { storage } = phone.services.session.requireAccount();
  await phone.services.accountActions.deleteAccount();

  await writeCachedJson(storage, 'home', {});

  expect([...phone.storage.items.keys()]).toEqual([]);
});
