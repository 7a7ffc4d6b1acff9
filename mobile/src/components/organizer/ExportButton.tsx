import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { space } from '../../theme';
import { Button, ErrorNotice } from '../ui';

export function ExportButton({ raceId }: { raceId: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { sharing } = useServices().device;

  // The CSV stays bytes, because decoding drops the byte order mark that spreadsheets need.
  const csvExport = useAction(async () => {
    const [race, bytes] = await Promise.all([api.getRace(raceId), api.exportRegistrations(raceId)]);
    const name = `${race.publicSlug}-registrations.csv`;
    await sharing.shareFile({ name, mimeType: 'text/csv', bytes });
  });

  return (
    <View style={styles.container}>
      <Button
        label={t('organizer.registrations.export')}
        icon="share-outline"
        variant="outline"
        isBusy={csvExport.isPending}
        onPress={csvExport.execute}
      />
      <ErrorNotice error={csvExport.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
});
