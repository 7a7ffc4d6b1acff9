import { MS_PER_MINUTE } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { INITIAL_NOW_MS, launchSignedInPhone, server, type SignedInPhone } from '../../../../test';
import { photoStore, resetPhotos } from '../../../../test/stores/photos';

let phone: SignedInPhone;

beforeEach(async () => {
  resetPhotos();
  phone = await launchSignedInPhone();
});

function uploadRun(distanceM = 1200, raceId?: string) {
  const startedAt = INITIAL_NOW_MS - 30 * MS_PER_MINUTE;
  return server.uploadRun(phone.user, { line: createStraightLine(distanceM), startedAt, raceId });
}

async function openSticker({ id }: { id: string }) {
  await phone.openScreen('RunSummary', { runId: id });
  await phone.pressControl('Make sticker');
  return screen.getByLabelText(/^Sticker:/);
}

test('draws the route with the distance, time and pace', async () => {
  const sticker = await openSticker(await uploadRun());

  expect(sticker).toHaveAccessibleName('Sticker: 1.20 km in 5:00 at 4:10 /km');
  expect(within(sticker).UNSAFE_queryAllByType(Path)).not.toHaveLength(0);
});

test('draws no route once the track is deleted', async () => {
  const run = await uploadRun();
  await phone.user.delete('/me/tracks');

  const sticker = await openSticker(run);

  expect(within(sticker).UNSAFE_queryAllByType(Path)).toHaveLength(0);
});

test('shows the official figures of a race run that went on past the finish', async () => {
  const race = await server.createRegisteredRace(phone.user);

  const sticker = await openSticker(await uploadRun(3400, race.id));

  expect(sticker).toHaveAccessibleName(/^Sticker: 3\.00 km in 12:3[01] /);
});

test('saves one PNG to photos on a double tap', async () => {
  await openSticker(await uploadRun());

  await phone.doublePressControl('Save to photos');

  expect(photoStore.savedUris).toEqual([expect.stringMatching(/\.png$/)]);
  expect(screen.getByText('Saved to your photos.')).toBeOnTheScreen();
});

test('captures the sticker without the backdrop of the preview', async () => {
  await openSticker(await uploadRun());
  await phone.pressControl('Light photo');

  await phone.pressControl('Save to photos');

  const { props } = photoStore.capturedViews.get(new File(photoStore.savedUris[0]!).textSync())!;
  expect(props['aria-label']).toMatch(/^Sticker:/);
  expect(StyleSheet.flatten(props.style)).not.toHaveProperty('backgroundColor');
});

test('links to settings when access to photos is denied', async () => {
  photoStore.promptAnswer = false;
  await openSticker(await uploadRun());

  await phone.pressControl('Save to photos');
  await phone.pressControl('Open settings');

  expect(phone.openedSettings).toEqual(['app']);
});

test('shares the captured PNG', async () => {
  await openSticker(await uploadRun());

  await phone.pressControl('Share');

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).textSync(), mimeType]).toEqual(['png 0', 'image/png']);
});

test.each(['deleteTracks', 'signOut', 'deleteAccount'])(
  "%s removes the app's copy of the PNG",
  async (action) => {
    await openSticker(await uploadRun());
    await phone.pressControl('Save to photos');

    void phone.services.accountActions[action]();
    await phone.waitUntilIdle();

    expect(new File(photoStore.savedUris[0]!).exists).toBe(false);
  },
);
