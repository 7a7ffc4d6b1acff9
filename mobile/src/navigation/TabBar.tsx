import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RunTabButton } from './RunTabButton';
import type { TabRoutes } from './types';
import { Icon, type IconName, Text, Touchable } from '../components/ui';
import { space, useColors } from '../theme';

const BAR_HEIGHT = 56;
const RUN_BUTTON_OFFSET = 14;

/**
 * The container extends above the visible bar to enclose the raised button, so that all of the
 * button lies inside its parent's bounds and receives touches on Android.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  function renderTab(name: keyof TabRoutes, icon: IconName): ReactNode {
    const label = t(`navigation.tabs.${name}`);
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'primaryText' : 'secondaryText';
    return (
      <Touchable
        role="tab"
        label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={icon} size={24} color={color} />
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.container, { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]} />
      {renderTab('Home', 'home-outline')}
      {renderTab('RaceList', 'flag-outline')}
      <RunTabButton />
      {renderTab('Challenges', 'trophy-outline')}
      {renderTab('Profile', 'person-outline')}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: -RUN_BUTTON_OFFSET,
    pointerEvents: 'box-none',
  },
  bar: { ...StyleSheet.absoluteFill, top: RUN_BUTTON_OFFSET, borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: RUN_BUTTON_OFFSET,
  },
  label: { fontSize: 11 },
});
