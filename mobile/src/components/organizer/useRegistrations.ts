import type { Registration } from '@chipless/core';
import { useMemo } from 'react';

import { usePolling } from '../../hooks/usePolling';
import { type QueryResult, useQuery } from '../../hooks/useQuery';
import { createRegistrationsQuery } from '../../services/organizer/queries';

/** Athletes register, start and finish while the organizer watches. */
const POLL_INTERVAL_MS = 15_000;

interface RegistrationsResult extends QueryResult<Registration[]> {
  /** Applies the server's reply to a change of one registration. */
  replaceRegistration: (registration: Registration) => void;
}

export function useRegistrations(raceId: string): RegistrationsResult {
  const query = useQuery(useMemo(() => createRegistrationsQuery(raceId), [raceId]));
  usePolling(query.reloadIfIdle, POLL_INTERVAL_MS);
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
