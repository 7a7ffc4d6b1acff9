import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { ConsentExplanation } from '../profile/ConsentExplanation';
import { Button, Dialog, ErrorNotice } from '../ui';

export function ConsentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const consent = useAction(async () => {
    await session.updateUser({ locationConsent: true });
    onClose();
  });
  return (
    <Dialog title={t('profile.consent.title')} onClose={onClose}>
      <ConsentExplanation />
      <ErrorNotice error={consent.error} />
      <Button
        label={t('profile.consent.give')}
        isBusy={consent.isPending}
        onPress={consent.execute}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
