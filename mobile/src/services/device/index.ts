import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import type { FilePicker, SharingGateway } from './files';
import type { HealthGateway } from './health';
import type { LocationGateway } from './location';
import type { PushGateway } from './push';
import type { StickerGateway } from './sticker';
import type { CredentialStore, KeyValueStorage } from './storage';
import type {
  AppLifecycle,
  BatteryGateway,
  Haptics,
  NetworkMonitor,
  SystemSettings,
} from './system';
import type { TileMapProps } from './tileMap';

/** Everything that the app needs from the phone. An entry point passes in the implementations. */
export interface Device {
  apiUrl: string;
  createUuid(): string;
  /** The phone's current IANA time zone. */
  getTimeZone(): string;
  storage: KeyValueStorage;
  credentialStore: CredentialStore;
  location: LocationGateway;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  battery: BatteryGateway;
  haptics: Haptics;
  settings: SystemSettings;
  health: HealthGateway;
  sticker: StickerGateway;
  filePicker: FilePicker;
  sharing: SharingGateway;
  push: PushGateway;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when no Mapbox token is configured. */
  TileMap: ComponentType<TileMapProps> | null;
}
