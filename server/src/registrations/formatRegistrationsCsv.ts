import type { Registration } from '@chipless/core';
import { stringify } from 'csv-stringify/sync';

export function formatRegistrationsCsv(registrations: Registration[]): string {
  return stringify(registrations, {
    header: true,
    columns: {
      bib: 'Bib',
      name: 'Name',
      categoryLabel: 'Category',
      status: 'Status',
      dqReason: 'DQ reason',
    },
    record_delimiter: 'windows',
    // Excel reads a file as UTF-8 only when it has a byte order mark.
    bom: true,
    // A name such as "=1+1" stays text.
    escape_formulas: true,
    // Some spreadsheets also split at semicolons, which would let a formula start inside a name.
    quoted_match: ';',
  });
}
