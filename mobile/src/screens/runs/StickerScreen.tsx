import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView, ScrollScreen } from '../../components/layout';
import { Sticker } from '../../components/sticker/Sticker';
import { type Backdrop, StickerPreview } from '../../components/sticker/StickerPreview';
import { Button, ChoiceGroup, ErrorNotice, Notice } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useRun } from '../../hooks/useRun';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import type { SaveOutcome } from '../../services/device/sticker';
import { space } from '../../theme';

const BACKDROPS: Backdrop[] = ['dark', 'light'];

export function StickerScreen({ route }: ScreenProps<'Sticker'>): ReactNode {
  const { t } = useTranslation();
  const { sticker, settings } = useServices().device;
  const query = useRun(route.params.runId);
  const stickerRef = useRef<View>(null);
  const [backdrop, setBackdrop] = useState<Backdrop>('dark');
  const [saveOutcome, setSaveOutcome] = useState<SaveOutcome | null>(null);

  function captureSticker(): Promise<string> {
    if (!stickerRef.current) throw new Error('captureSticker requires a mounted Sticker');
    return sticker.capturePng(stickerRef.current);
  }

  const share = useAction(async () => sticker.sharePng(await captureSticker()));
  const save = useAction(async () => {
    setSaveOutcome(null);
    setSaveOutcome(await sticker.saveToPhotos(await captureSticker()));
  });
  const appSettings = useAction(() => settings.openSettings('app'));

  return (
    <QueryView query={query}>
      {({ run }) => (
        <ScrollScreen>
          <StickerPreview backdrop={backdrop}>
            <Sticker ref={stickerRef} run={run} />
          </StickerPreview>
          <ChoiceGroup
            label={t('sticker.backdrop.label')}
            hint={t('sticker.backdrop.hint')}
            choices={BACKDROPS.map((value) => ({ value, label: t(`sticker.backdrop.${value}`) }))}
            value={backdrop}
            onChange={setBackdrop}
          />
          <View style={styles.buttons}>
            <Button
              label={t('sticker.share')}
              icon="share-outline"
              isBusy={share.isPending}
              onPress={share.execute}
              style={styles.button}
            />
            <Button
              label={t('sticker.save')}
              icon="download-outline"
              variant="outline"
              isBusy={save.isPending}
              onPress={save.execute}
              style={styles.button}
            />
          </View>
          <ErrorNotice error={share.error ?? save.error ?? appSettings.error} />
          {saveOutcome === 'saved' && <Notice tone="primary" message={t('sticker.saved')} />}
          {saveOutcome === 'permissionDenied' && (
            <Notice
              tone="warning"
              message={t('sticker.permissionDenied')}
              action={{ label: t('common.openSettings'), onPress: appSettings.execute }}
            />
          )}
        </ScrollScreen>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
