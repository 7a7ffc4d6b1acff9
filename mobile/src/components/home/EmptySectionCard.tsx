import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Button, Card, IconCircle, type IconName, Text } from '../ui';

interface EmptySectionCardProps {
  section: 'week' | 'races' | 'challenges';
  icon: IconName;
  onPress: () => void;
}

export function EmptySectionCard({ section, icon, onPress }: EmptySectionCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle icon={icon} color="secondaryText" fill="neutralTint" />
        <View accessible style={styles.text}>
          <Text variant="bodyStrong">{t(`home.${section}.emptyTitle`)}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`home.${section}.emptyMessage`)}
          </Text>
        </View>
      </View>
      <Button label={t(`home.${section}.emptyAction`)} variant="outline" onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
