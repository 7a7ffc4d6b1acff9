import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../ui';

export function PublishResultsButton({ onConfirm }: { onConfirm: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={t('organizer.results.publish')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('organizer.results.publishTitle')}
          message={t('organizer.results.publishMessage')}
          confirmLabel={t('organizer.results.publish')}
          confirmVariant="primary"
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
