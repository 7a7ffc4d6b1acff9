import type { Registration } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen, QueryView } from '../../components/layout';
import { BibDialog } from '../../components/organizer/BibDialog';
import { ExportButton } from '../../components/organizer/ExportButton';
import { RegistrationCard } from '../../components/organizer/RegistrationCard';
import { WithdrawDialog } from '../../components/organizer/WithdrawDialog';
import { EmptyState } from '../../components/ui';
import { useRegistrations } from '../../hooks/useRegistrations';
import type { ScreenProps } from '../../navigation/types';

interface Selection {
  action: 'renumber' | 'withdraw';
  registration: Registration;
}

export function RegistrationsScreen({ route }: ScreenProps<'Registrations'>): ReactNode {
  const { t } = useTranslation();
  const { raceId } = route.params;
  const query = useRegistrations(raceId);
  const [selection, setSelection] = useState<Selection | null>(null);
  const ActionDialog = selection?.action === 'renumber' ? BibDialog : WithdrawDialog;

  return (
    <QueryView query={query}>
      {(registrations) => (
        <>
          <ListScreen
            data={registrations}
            onRefresh={query.reload}
            ListHeaderComponent={registrations.length > 0 ? <ExportButton raceId={raceId} /> : null}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title={t('organizer.registrations.emptyTitle')}
                message={t('organizer.registrations.emptyMessage')}
              />
            }
            renderItem={({ item: registration }) => (
              <RegistrationCard
                registration={registration}
                onRenumber={() => setSelection({ action: 'renumber', registration })}
                onWithdraw={() => setSelection({ action: 'withdraw', registration })}
              />
            )}
          />
          {selection && (
            <ActionDialog
              registration={selection.registration}
              onChanged={(registration) => {
                setSelection(null);
                query.replaceRegistration(registration);
              }}
              onClose={() => setSelection(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
