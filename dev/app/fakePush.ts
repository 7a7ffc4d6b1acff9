import { MS_PER_MINUTE } from '@chipless/core';
import type { PushGateway } from '@chipless/mobile/src/services/device/push';

/** Emits one test message a minute after the app subscribes. */
export const fakePush: PushGateway = {
  register: async () => 'dev-push-token',
  onMessage(callback) {
    const message = {
      title: 'Test notification',
      body: 'Messages from the push gateway appear here.',
    };
    const timeoutId = setTimeout(() => callback(message), MS_PER_MINUTE);
    return () => clearTimeout(timeoutId);
  },
};
