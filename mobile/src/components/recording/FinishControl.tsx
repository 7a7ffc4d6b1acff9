import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, Easing, StyleSheet, View } from 'react-native';

import { RoundControl } from './RoundControl';
import { radius, space, useColors } from '../../theme';
import { Icon } from '../ui';

const HOLD_DURATION_MS = 1200;

interface FinishControlProps {
  requiresHold: boolean;
  isBusy: boolean;
  onFinish: () => void;
}

/** Mounted during a hold. Its own timer replaces `onLongPress`, which a slight movement cancels. */
function HoldFill({ onComplete }: { onComplete: () => void }): ReactNode {
  const colors = useColors();
  const [scale] = useState(() => new Animated.Value(0));
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => {
    Animated.timing(scale, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    const timeoutId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [scale]);

  return (
    <View style={[styles.ring, { borderColor: colors.error }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.text, transform: [{ scale }] }]}
      />
    </View>
  );
}

export function FinishControl({ requiresHold, isBusy, onFinish }: FinishControlProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isPressed, setIsPressed] = useState(false);
  const label = t('run.controls.finish');
  return (
    <RoundControl
      label={label}
      caption={requiresHold && !isBusy ? t('run.controls.holdToFinish') : label}
      fill="error"
      disabled={isBusy}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={requiresHold ? undefined : () => onFinish()}
      // A screen reader's activation is deliberate and cannot be held. TalkBack sends the action,
      // and VoiceOver the tap.
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={() => onFinish()}
      onAccessibilityTap={() => onFinish()}
    >
      {requiresHold && isPressed && <HoldFill onComplete={onFinish} />}
      {isBusy ? (
        <ActivityIndicator color={colors.onError} />
      ) : (
        <Icon name="stop" size={26} color="onError" />
      )}
    </RoundControl>
  );
}

const styles = StyleSheet.create({
  // Larger than the button, so that it shows around the thumb.
  ring: { position: 'absolute', inset: -space.md, borderRadius: radius.pill, borderWidth: 2 },
  fill: { flex: 1, borderRadius: radius.pill, opacity: 0.6 },
});
