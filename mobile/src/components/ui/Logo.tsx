import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { space } from '../../theme';

export function Logo(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <Image source={require('../../../assets/logo.png')} style={styles.mark} aria-hidden />
      <Text variant="display">{t('common.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { width: 52, height: 52 },
});
