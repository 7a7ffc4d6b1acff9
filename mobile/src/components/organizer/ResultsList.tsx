import type { Race, Registration } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisqualificationToggle } from './DisqualificationToggle';
import { PublishResultsButton } from './PublishResultsButton';
import { useRanking } from '../../hooks/useRanking';
import { useRegistrations } from '../../hooks/useRegistrations';
import { useAccount } from '../../hooks/useSession';
import { RankingList } from '../ranking/RankingList';
import { ErrorNotice, Notice } from '../ui';
import { DisqualifyDialog } from './DisqualifyDialog';
import { ReinstateDialog } from './ReinstateDialog';

interface ResultsListProps {
  race: Race;
  slug: string;
  onClosed: (race: Race) => void;
}

/** The public ranking with the organizer's controls. It has no ids, so rows are matched by bib. */
export function ResultsList({ race, slug, onClosed }: ResultsListProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const ranking = useRanking(slug);
  const registrations = useRegistrations(race.id);
  const [selected, setSelected] = useState<Registration | null>(null);
  const ToggleDialog = selected?.dqReason ? ReinstateDialog : DisqualifyDialog;

  async function publishResults(): Promise<void> {
    onClosed(await api.closeRace(race.id));
    await ranking.reload();
  }

  function applyChange(registration: Registration): void {
    setSelected(null);
    registrations.replaceRegistration(registration);
    void ranking.reload();
  }

  const header = (
    <>
      {race.status === 'closed' ? (
        <Notice tone="primary" message={t('organizer.results.published')} />
      ) : (
        <PublishResultsButton onConfirm={publishResults} />
      )}
      {ranking.error === null && (
        <ErrorNotice error={registrations.error} onRetry={registrations.reload} />
      )}
    </>
  );

  return (
    <>
      <RankingList
        query={ranking}
        header={header}
        renderEntryActions={(entry) => {
          const registration = registrations.data?.find(({ bib }) => bib === entry.bib);
          if (!registration) return null;
          return (
            <DisqualificationToggle
              registration={registration}
              onPress={() => setSelected(registration)}
            />
          );
        }}
      />
      {selected && (
        <ToggleDialog
          registration={selected}
          onChanged={applyChange}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
