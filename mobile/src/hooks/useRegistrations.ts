import type { Registration } from '@chipless/core';
import { useMemo } from 'react';

import { usePolling } from './usePolling';
import { type QueryResult, useQuery } from './useQuery';
import { createRegistrationsQuery } from '../services/organizer/queries';

/** Athletes register, start and finish while the organizer watches. */
const POLLING_INTERVAL_MS = 15_000;

interface RegistrationsResult extends QueryResult<Registration[]> {
  /** Applies the server's reply to a change of one registration. */
  replaceRegistration: (registration: Registration) => void;
}

export function useRegistrations(raceId: string): RegistrationsResult {
  const query = useQuery(useMemo(() => createRegistrationsQuery(raceId), [raceId]));
  usePolling(query.reloadIfIdle, POLLING_INTERVAL_MS);
  return {
    ...query,
    replaceRegistration: (changed) =>
      query.updateData((registrations) =>
        registrations
          .map((registration) => (registration.id === changed.id ? changed : registration))
          .sort((first, second) => first.bib - second.bib),
      ),
  };
}
