import type { Registration } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AthleteButton } from './AthleteButton';
import { space } from '../../theme';
import { Text } from '../ui';

interface DisqualificationToggleProps {
  registration: Registration;
  onPress: () => void;
}

export function DisqualificationToggle({
  registration: { name, dqReason },
  onPress,
}: DisqualificationToggleProps): ReactNode {
  const { t } = useTranslation();
  const isDisqualified = dqReason !== null;
  return (
    <View style={styles.row}>
      {isDisqualified && (
        <Text variant="caption" color="errorText" style={styles.reason}>
          {t('organizer.results.reasonValue', { reason: dqReason })}
        </Text>
      )}
      <AthleteButton
        label={
          isDisqualified ? t('organizer.results.reinstate') : t('organizer.results.disqualify')
        }
        icon={isDisqualified ? 'arrow-undo-outline' : 'ban-outline'}
        athleteName={name}
        isDestructive={!isDisqualified}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.md },
  reason: { flex: 1 },
});
