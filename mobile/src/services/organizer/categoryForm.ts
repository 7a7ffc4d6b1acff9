import { type Category, numberTextSchema, updateRaceSchema } from '@chipless/core';
import { z } from 'zod';

export interface CategoryFormValues extends Pick<Category, 'label' | 'sex'> {
  minAge: string;
  maxAge: string;
}

export const EMPTY_CATEGORY_VALUES: CategoryFormValues = {
  label: '',
  sex: null,
  minAge: '',
  maxAge: '',
};

export function getCategoryValues(category: Category): CategoryFormValues {
  return { ...category, minAge: String(category.minAge), maxAge: String(category.maxAge) };
}

const numberFieldsSchema: z.ZodType = z.array(
  z.looseObject({ minAge: numberTextSchema, maxAge: numberTextSchema }),
);

const categoryListSchema = numberFieldsSchema
  .pipe(updateRaceSchema.shape.categories)
  .transform((categories) => categories.sort((first, second) => first.minAge - second.minAge));

/**
 * Parses the values of one bracket into the whole list, sorted by age. The bracket is validated after
 * `otherCategories`, so its errors, an overlap included, have the index `otherCategories.length`.
 */
export function createCategoryFormSchema(otherCategories: Category[]): z.ZodType<Category[]> {
  return z.preprocess(
    (values) => [...otherCategories.map(getCategoryValues), values],
    categoryListSchema,
  );
}
