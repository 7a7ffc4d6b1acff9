import { useRef, useState } from 'react';

export interface Action<Parameters extends unknown[]> {
  /** Never rejects. A call made while an earlier one is pending, such as a double tap, is ignored. */
  execute: (...parameters: Parameters) => Promise<void>;
  isPending: boolean;
  /** The failure of the last call, or null. */
  error: unknown;
}

/** Tracks an asynchronous operation that the user starts. */
export function useAction<Parameters extends unknown[]>(
  operation: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const [state, setState] = useState<{ isPending: boolean; error: unknown }>({
    isPending: false,
    error: null,
  });
  // State changes only on the next render, which is too late for the second tap.
  const isPendingRef = useRef(false);

  async function executeOperation(...parameters: Parameters): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await operation(...parameters);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
    } finally {
      isPendingRef.current = false;
    }
  }

  return { ...state, execute: executeOperation };
}
