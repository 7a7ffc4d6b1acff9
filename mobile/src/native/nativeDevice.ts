import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { battery } from './battery';
import { credentialStore } from './credentialStore';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { health } from './health';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { network } from './network';
import { settings } from './settings';
import { sharing } from './sharing';
import { sticker } from './sticker';
import { createTileMap } from './tileMap';
import type { Device } from '../services/device';

/** The `extra` field of app.config.ts. */
interface BuildSettings {
  apiUrl: string;
  mapboxToken?: string;
}

const { apiUrl, mapboxToken } = Constants.expoConfig?.extra as BuildSettings;

export const nativeDevice: Device = {
  apiUrl,
  createUuid: randomUUID,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  storage: AsyncStorage,
  credentialStore,
  location,
  lifecycle,
  network,
  battery,
  haptics,
  settings,
  health,
  sticker,
  filePicker,
  sharing,
  // The app has no push vendor, so there is no token and no message.
  push: { register: async () => null, onMessage: () => () => {} },
  DateTimePicker,
  TileMap: createTileMap(mapboxToken),
};
