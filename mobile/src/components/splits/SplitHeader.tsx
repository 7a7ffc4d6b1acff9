import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitStyles } from './splitStyles';
import { Text } from '../ui';

/** `finishOrder` is null for splits by kilometre. */
export function SplitHeader({ finishOrder }: { finishOrder: number | null }): ReactNode {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={splitStyles.row}>
      <Text variant="overline" color="secondaryText" style={splitStyles.nameColumn}>
        {finishOrder === null ? t('splits.kilometreColumn') : t('splits.checkpointColumn')}
      </Text>
      <Text variant="overline" color="secondaryText" align="right" style={splitStyles.valueColumn}>
        {t('common.pace')}
      </Text>
      <Text variant="overline" color="secondaryText" align="right" style={splitStyles.valueColumn}>
        {t('common.time')}
      </Text>
    </View>
  );
}
