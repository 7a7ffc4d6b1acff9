import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../ui';

interface AthleteButtonProps {
  label: string;
  icon: IconName;
  athleteName: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A button that repeats in each row of a list, so a screen reader also hears whose row it is. */
export function AthleteButton({
  label,
  icon,
  athleteName,
  isDestructive = false,
  onPress,
}: AthleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = isDestructive ? 'errorText' : 'primaryText';
  return (
    <Touchable
      label={t('organizer.athleteAction', { action: label, name: athleteName })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
