import type { Race } from '@chipless/core';
import { createGpx, createStraightLine } from '@chipless/core/test/geometry';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { launchSignedInPhone, server, type SignedInPhone } from '.';
import { pickFile } from './pickers';

type LaunchOptions = Parameters<typeof launchSignedInPhone>[0];

export async function launchOrganizerPhone(options?: LaunchOptions): Promise<SignedInPhone> {
  return launchSignedInPhone({ user: await server.createOrganizer(), ...options });
}

/** Opens Create race and fills in the two fields that have no default. */
export async function fillRaceForm(
  phone: SignedInPhone,
  gpx: string | Uint8Array = createGpx(createStraightLine(5000)),
  fileName: string = 'course.gpx',
): Promise<void> {
  await phone.openScreen('CreateRace');
  await phone.typeText('Race name', 'Riverside Run');
  await pickFile(phone, 'GPX file', fileName, gpx);
}

/** The only race of the phone's user, as the server holds it. */
export async function getOrganizedRace({ user }: SignedInPhone): Promise<Race | undefined> {
  const [race, ...otherRaces] = (await user.get('/me/organized-races')).body.items;
  if (otherRaces.length > 0) throw new Error('The organizer has more than one race');
  return race && (await user.get(`/races/${race.id}`)).body;
}

export async function readLastSharedFile(): Promise<Buffer> {
  const [uri] = jest.mocked(shareAsync).mock.lastCall ?? [];
  if (!uri) throw new Error('No file was shared');
  return Buffer.from(await new File(uri).bytes());
}
