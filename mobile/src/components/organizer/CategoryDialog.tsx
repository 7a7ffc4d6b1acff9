import { type Category, sexSchema } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useForm } from '../../hooks/useForm';
import {
  createCategoryFormSchema,
  EMPTY_CATEGORY_VALUES,
  getCategoryValues,
} from '../../services/organizer/categoryForm';
import { space } from '../../theme';
import { ChoiceGroup, FormDialog, Input } from '../ui';

interface CategoryDialogProps {
  categories: Category[];
  /** The member of `categories` to edit. Without it, the dialog adds a bracket. */
  category?: Category;
  onChange: (categories: Category[]) => void;
  onClose: () => void;
}

export function CategoryDialog({
  categories,
  category,
  onChange,
  onClose,
}: CategoryDialogProps): ReactNode {
  const { t } = useTranslation();
  const otherCategories = categories.filter((other) => other !== category);
  const { values, fieldErrors, changeValues, submitValues } = useForm(
    createCategoryFormSchema(otherCategories),
    () => (category ? getCategoryValues(category) : EMPTY_CATEGORY_VALUES),
  );
  const index = otherCategories.length;

  function saveCategories(validCategories: Category[]): void {
    onChange(validCategories);
    onClose();
  }

  return (
    <FormDialog
      title={t('organizer.brackets.dialogTitle')}
      submitLabel={t('common.save')}
      onSubmit={() => submitValues(saveCategories)}
      onClose={onClose}
    >
      <Input
        label={t('organizer.brackets.label')}
        value={values.label}
        onChangeText={(label) => changeValues({ label })}
        error={fieldErrors[`${index}.label`] ?? fieldErrors['']}
      />
      <ChoiceGroup
        label={t('organizer.brackets.sex')}
        choices={[null, ...sexSchema.options].map((sex) => ({
          value: sex,
          label: t(`common.sexes.${sex ?? 'mixed'}`),
        }))}
        value={values.sex}
        onChange={(sex) => changeValues({ sex })}
      />
      <View style={styles.ages}>
        {(['minAge', 'maxAge'] as const).map((fieldName) => (
          <View key={fieldName} style={styles.age}>
            <Input
              label={t(`organizer.brackets.${fieldName}`)}
              inputMode="numeric"
              value={values[fieldName]}
              onChangeText={(text) => changeValues({ [fieldName]: text })}
              error={fieldErrors[`${index}.${fieldName}`]}
            />
          </View>
        ))}
      </View>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  ages: { flexDirection: 'row', gap: space.sm },
  age: { flex: 1 },
});
