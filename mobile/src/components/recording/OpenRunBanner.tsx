import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenRunStatus } from '../../hooks/useOpenRunStatus';
import { Notice } from '../ui';

export function OpenRunBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useOpenRunStatus();
  if (status === null) return null;
  return (
    <Notice
      tone="warning"
      icon="stopwatch-outline"
      title={t(`home.openRun.${status}`)}
      message={t('home.openRun.message')}
      action={{ label: t('home.openRun.open'), onPress: () => navigation.navigate('Run') }}
    />
  );
}
