import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { IconCircle, type IconName, Text, Touchable } from '../ui';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.shortcut}>
      <IconCircle icon={icon} size={52} />
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Shortcut
        icon="walk-outline"
        label={t('home.shortcuts.freeRun')}
        onPress={() => navigation.navigate('Run')}
      />
      <Shortcut
        icon="flag-outline"
        label={t('home.shortcuts.races')}
        onPress={() => navigation.navigate('Tabs', { screen: 'RaceList' })}
      />
      <Shortcut
        icon="trophy-outline"
        label={t('home.shortcuts.challenges')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Challenges' })}
      />
      <Shortcut
        icon="stats-chart-outline"
        label={t('home.shortcuts.dashboard')}
        onPress={() => navigation.navigate('Dashboard')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingVertical: space.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs },
});
