import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, space } from '../../theme';

interface ActionRowProps {
  icon: IconName;
  label: string;
  description?: string;
  color?: ColorName;
  onPress: () => void;
}

/** A row in a card that opens a screen, a dialog or a system setting. */
export function ActionRow({ icon, label, description, color, onPress }: ActionRowProps): ReactNode {
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
