import { formatKilometres, type WeeklySummary } from '@chipless/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { space, useColors } from '../../theme';
import { Text } from '../ui';

const BAR_WIDTH = 26;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 96;

/** `fraction` is relative to the longest day, whose bar is solid. */
function Bar({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  const height = Math.max(MIN_BAR_HEIGHT, Math.round(fraction * MAX_BAR_HEIGHT));
  return (
    <Svg width={BAR_WIDTH} height={height}>
      <Rect
        width={BAR_WIDTH}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={fraction > 0 ? colors.primary : colors.controlBorder}
        fillOpacity={fraction === 1 ? 1 : 0.45}
      />
    </Svg>
  );
}

export function WeeklyChart({ days }: Pick<WeeklySummary, 'days'>): ReactNode {
  const { t } = useTranslation();
  const maxDistanceM = Math.max(1, ...days.map(({ distanceM }) => distanceM));
  return (
    <View style={styles.chart}>
      {days.map(({ date, distanceM }, index) => {
        // Unlike `new Date`, `parseISO` reads a plain date in the phone's time zone.
        const localDate = parseISO(date);
        const distance = formatKilometres(distanceM, 1);
        const isLastDay = index === days.length - 1;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t('dashboard.week.dayLabel', {
              date: format(localDate, 'EEEE d MMMM'),
              distance,
            })}
            style={styles.column}
          >
            {distanceM > 0 && (
              <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {distance}
              </Text>
            )}
            <Bar fraction={distanceM / maxDistanceM} />
            <Text
              variant="label"
              color={isLastDay ? 'primaryText' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {format(localDate, 'EEE')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
