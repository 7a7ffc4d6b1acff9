import type { Unsubscribe } from './system';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  /** Resolves to the device's push token, or to null when push is not available. */
  register(): Promise<string | null>;
  onMessage(callback: (message: PushMessage) => void): Unsubscribe;
}
