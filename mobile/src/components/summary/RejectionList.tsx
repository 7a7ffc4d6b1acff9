import type { Run } from '@chipless/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { groupConsecutiveOrders } from '../../services/runs/groupConsecutiveOrders';
import { BulletItem, Text } from '../ui';

/** Consecutive checkpoints share a line, since an abandoned marathon misses dozens. */
function getMissingCheckpointMessages(run: Run, t: TFunction): string[] {
  const { missingCheckpointOrders, finishOrder } = run;
  if (finishOrder === null) return [];
  return groupConsecutiveOrders(missingCheckpointOrders).map(({ firstOrder, lastOrder }) => {
    const first = getCheckpointLabel(firstOrder, finishOrder, t);
    const last = getCheckpointLabel(lastOrder, finishOrder, t);
    return firstOrder === lastOrder
      ? t('summary.rejection.checkpointMissing', { first })
      : t('summary.rejection.checkpointsMissing', { first, last });
  });
}

export function RejectionList({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const messages = run.rejectionReasons.flatMap((reason) =>
    reason === 'missing_checkpoints'
      ? getMissingCheckpointMessages(run, t)
      : t(`summary.rejection.${reason}`),
  );
  return (
    <>
      <Text color="secondaryText">{t('summary.rejection.introduction')}</Text>
      {messages.map((message) => (
        <BulletItem
          key={message}
          icon="close-circle-outline"
          iconColor="errorText"
          text={message}
        />
      ))}
    </>
  );
}
