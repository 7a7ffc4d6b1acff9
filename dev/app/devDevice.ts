import { lifecycle } from '@chipless/mobile/src/native/lifecycle';
import { network } from '@chipless/mobile/src/native/network';
import type { Device } from '@chipless/mobile/src/services/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { fakeHealth } from './fakeHealth';
import { fakePush } from './fakePush';

const CREDENTIALS_KEY = 'dev/credentials';

/** The API runs on the machine that serves the bundle. */
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws on the other platform. */
const platformAdapters: Pick<Device, 'DateTimePicker' | 'filePicker' | 'sharing' | 'sticker'> =
  Platform.OS === 'web' ? require('./browser') : require('./phoneAdapters');

export const devDevice: Omit<Device, 'location'> = {
  ...platformAdapters,
  apiUrl: `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
  createUuid: randomUUID,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  storage: AsyncStorage,
  credentialStore: {
    readCredentials: () => AsyncStorage.getItem(CREDENTIALS_KEY),
    writeCredentials: (value) => AsyncStorage.setItem(CREDENTIALS_KEY, value),
    deleteCredentials: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
  },
  lifecycle,
  network,
  battery: { getRestrictions: async () => [] },
  haptics: { playFeedback: (kind) => console.info(`Haptic feedback: ${kind}`) },
  settings: { openSettings: async (page) => console.info(`Settings page: ${page}`) },
  health: fakeHealth,
  push: fakePush,
  TileMap: null,
};
