import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, type Tone, toneColors, useColors } from '../../theme';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'checkmark-circle-outline',
  neutral: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline banner: a status, a warning or a failure, with at most one action. */
export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background], borderColor: colors.border }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {title !== undefined && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="label">{message}</Text>
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={foreground} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '30%', justifyContent: 'center' },
});
