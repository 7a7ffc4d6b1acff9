import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Icon, Text } from '../ui';

const STATEMENTS = [
  { key: 'purpose', icon: 'navigate-outline' },
  { key: 'scope', icon: 'stopwatch-outline' },
  { key: 'retention', icon: 'lock-closed-outline' },
  { key: 'control', icon: 'options-outline' },
] as const;

/** What the user agrees to by giving location consent. */
export function ConsentExplanation(): ReactNode {
  const { t } = useTranslation();
  return STATEMENTS.map(({ key, icon }) => (
    <View key={key} style={styles.statement}>
      <Icon name={icon} size={22} color="primaryText" />
      <Text style={styles.text}>{t(`profile.consent.explanation.${key}`)}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
