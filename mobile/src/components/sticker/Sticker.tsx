import { formatDuration, formatKilometres, formatPace, type Run } from '@chipless/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Svg, Text as SvgText } from 'react-native-svg';

import { getStickerTotals } from '../../services/runs/getStickerTotals';
import { fonts, recordingColors } from '../../theme';
import { RouteOutline } from '../map/RouteOutline';

/**
 * In points. Android captures a view at its layout size, so this gives 1,080 pixels on a 2x screen
 * and more on a denser one.
 */
export const STICKER_SIZE = 540;

const ROUTE_WIDTH = 460;
const ROUTE_HEIGHT = 340;
const TEXT_HEIGHT = 170;
const COLUMN_SPACING = 182;

/** Light shapes with a dark outline are legible on any photo. */
const OUTLINE_COLOR = recordingColors.background;

interface OutlinedTextProps {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  letterSpacing?: number;
  color?: string;
}

/** SVG text ignores the system's font scale. The outline is drawn first, to keep the glyphs whole. */
function OutlinedText({
  text,
  color = recordingColors.text,
  ...layout
}: OutlinedTextProps): ReactNode {
  const props = { ...layout, fontFamily: fonts.bold, textAnchor: 'middle' } as const;
  return (
    <>
      <SvgText {...props} stroke={OUTLINE_COLOR} strokeWidth={5} strokeLinejoin="round">
        {text}
      </SvgText>
      <SvgText {...props} fill={color}>
        {text}
      </SvgText>
    </>
  );
}

/** The view that is captured. It has no background, and looks the same in both themes. */
export function Sticker({ run, ref }: { run: Run; ref: Ref<View> }): ReactNode {
  const { t } = useTranslation();
  const totals = getStickerTotals(run);
  const distance = formatKilometres(totals.distanceM);
  const time = formatDuration(totals.movingSeconds);
  const pace = formatPace(totals.avgPaceSecPerKm);
  const centerX = STICKER_SIZE / 2;
  const columns = [
    { x: centerX - COLUMN_SPACING, value: distance, caption: t('sticker.distanceCaption') },
    { x: centerX, value: time, caption: t('sticker.timeCaption') },
    { x: centerX + COLUMN_SPACING, value: pace, caption: t('sticker.paceCaption') },
  ];
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={t('sticker.label', { distance, time, pace })}
      style={styles.sticker}
    >
      {run.route.length > 0 && (
        <RouteOutline
          route={run.route}
          width={ROUTE_WIDTH}
          height={ROUTE_HEIGHT}
          lineWidth={9}
          color={recordingColors.primaryText}
          outlineColor={OUTLINE_COLOR}
        />
      )}
      <Svg width={STICKER_SIZE} height={TEXT_HEIGHT}>
        {columns.map(({ x, value, caption }) => (
          <G key={caption}>
            <OutlinedText text={value} x={x} y={58} fontSize={48} />
            <OutlinedText text={caption} x={x} y={90} fontSize={22} letterSpacing={2} />
          </G>
        ))}
        <OutlinedText
          text={t('common.appName')}
          x={centerX}
          y={148}
          fontSize={30}
          color={recordingColors.primaryText}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
