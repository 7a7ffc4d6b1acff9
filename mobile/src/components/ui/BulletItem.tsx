import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, space } from '../../theme';

interface BulletItemProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
}

/** One statement in a list, with an icon as its bullet. */
export function BulletItem({ icon, text, iconColor = 'primaryText' }: BulletItemProps): ReactNode {
  return (
    <View style={styles.item}>
      <Icon name={icon} color={iconColor} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
