import type { RaceSummary } from '@chipless/core';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, toneColors, useColors } from '../../theme';
import { Icon, Text } from '../ui';

const TILE_SIZE = 52;

export function DateTile({ race }: { race: RaceSummary }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  if (race.status === 'live') {
    return (
      <View style={[styles.tile, { backgroundColor: colors.error }]}>
        <Icon name="radio-outline" color="onError" />
        <Text variant="overline" color="onError">
          {t('races.status.live')}
        </Text>
      </View>
    );
  }
  const { foreground, background } =
    toneColors[race.status === 'published' ? 'primary' : 'neutral'];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="title" color={foreground}>
        {format(race.startWindowFrom, 'd')}
      </Text>
      <Text variant="overline" color={foreground}>
        {format(race.startWindowFrom, 'MMM')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
