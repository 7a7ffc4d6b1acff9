import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '../components/ui';
import { useOpenRunStatus } from '../hooks/useOpenRunStatus';
import { radius, useColors } from '../theme';

const BUTTON_SIZE = 58;

export function RunTabButton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const isRunOpen = useOpenRunStatus() !== null;
  return (
    <Touchable
      label={isRunOpen ? t('navigation.returnToRun') : t('navigation.startRun')}
      onPress={() => navigation.navigate('Run')}
      style={[styles.button, { backgroundColor: isRunOpen ? colors.warning : colors.primary }]}
    >
      {isRunOpen ? (
        <Icon name="stopwatch-outline" size={30} color="onWarning" />
      ) : (
        <Icon name="play" size={28} color="onPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.2)',
  },
});
