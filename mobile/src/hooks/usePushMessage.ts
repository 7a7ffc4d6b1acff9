import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import type { PushMessage } from '../services/device/push';
import type { Unsubscribe } from '../services/device/system';

const DISPLAY_DURATION_MS = 10_000;

/** The latest push message, until it is dismissed or `DISPLAY_DURATION_MS` has elapsed. */
export function usePushMessage(): { message: PushMessage | null; dismissMessage: () => void } {
  const { push } = useServices().device;
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    let unsubscribe: Unsubscribe | undefined;
    async function connectGateway(): Promise<void> {
      unsubscribe = push.onMessage(setMessage);
      await push.register();
    }
    // Nothing depends on push, so a failed gateway only means that no message arrives.
    connectGateway().catch(() => {});
    return () => unsubscribe?.();
  }, [push]);

  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return { message, dismissMessage: () => setMessage(null) };
}
