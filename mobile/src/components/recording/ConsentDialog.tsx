import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { ConsentExplanation } from '../profile/ConsentExplanation';
import { FormDialog } from '../ui';

export function ConsentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  async function giveConsent(): Promise<void> {
    await session.updateUser({ locationConsent: true });
    onClose();
  }

  return (
    <FormDialog
      title={t('profile.consent.title')}
      submitLabel={t('profile.consent.give')}
      onSubmit={giveConsent}
      onClose={onClose}
    >
      <ConsentExplanation />
    </FormDialog>
  );
}
