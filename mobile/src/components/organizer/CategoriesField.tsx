import type { Category } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryDialog } from './CategoryDialog';
import { space } from '../../theme';
import { Button, Card, Field, IconButton, Text } from '../ui';

interface CategoriesFieldProps {
  categories: Category[];
  onChange: (categories: Category[]) => void;
}

export function CategoriesField({ categories, onChange }: CategoriesFieldProps): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ category?: Category } | null>(null);

  return (
    <Field label={t('organizer.brackets.title')} hint={t('organizer.brackets.hint')}>
      <Card style={styles.card}>
        {categories.map((category) => {
          const { label, minAge, maxAge } = category;
          const sex = t(`common.sexes.${category.sex ?? 'mixed'}`);
          return (
            <View key={`${sex} ${minAge}`} style={styles.row}>
              <View accessible style={styles.text}>
                <Text variant="bodyStrong">{label}</Text>
                <Text variant="caption" color="secondaryText">
                  {t('organizer.brackets.summary', { sex, minAge, maxAge })}
                </Text>
              </View>
              <IconButton
                icon="create-outline"
                color="secondaryText"
                label={t('organizer.brackets.edit', { label })}
                onPress={() => setDialog({ category })}
              />
              <IconButton
                icon="trash-outline"
                color="secondaryText"
                label={t('organizer.brackets.remove', { label })}
                onPress={() => onChange(categories.filter((other) => other !== category))}
              />
            </View>
          );
        })}
        <Button
          label={t('organizer.brackets.add')}
          icon="add-outline"
          variant="text"
          onPress={() => setDialog({})}
        />
      </Card>
      {dialog && (
        <CategoryDialog
          categories={categories}
          category={dialog.category}
          onChange={onChange}
          onClose={() => setDialog(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.sm, paddingRight: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
