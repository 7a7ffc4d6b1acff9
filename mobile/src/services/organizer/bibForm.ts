import { numberTextSchema, updateBibSchema } from '@chipless/core';
import { z } from 'zod';

export const bibFormSchema = z.object({ bib: numberTextSchema }).pipe(updateBibSchema);
