import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space, useColors } from '../../theme';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
