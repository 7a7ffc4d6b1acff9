import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { ActionRow, ErrorNotice } from '../ui';

export function ShareLinkRow({ slug }: { slug: string }): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, sharing } = useServices().device;
  const share = useAction(() => sharing.shareText(`${apiUrl}/live/${slug}`));

  return (
    <>
      <ActionRow
        icon="share-social-outline"
        label={t('races.detail.share')}
        description={t('races.detail.shareDescription')}
        onPress={share.execute}
      />
      <ErrorNotice error={share.error} />
    </>
  );
}
