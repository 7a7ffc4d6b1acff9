import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Zoom } from '../../hooks/useZoom';
import { radius, space } from '../../theme';
import { Card, IconButton } from '../ui';

/** Sits in the top right corner of its parent, clear of the tile attribution at the bottom. */
export function ZoomButtons({ zoom }: { zoom: Zoom }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.buttons}>
      <IconButton
        icon="add-outline"
        label={t('map.zoomIn')}
        isDisabled={!zoom.canZoomIn}
        onPress={zoom.zoomIn}
      />
      <IconButton
        icon="remove-outline"
        label={t('map.zoomOut')}
        isDisabled={!zoom.canZoomOut}
        onPress={zoom.zoomOut}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.md,
    padding: 0,
    gap: 0,
  },
});
