import { z, type ZodType } from 'zod';

import { parseInput } from './parseRequest';

const SEPARATOR = '_';

/** A page cursor is the sort key of the previous page's last item. */
export function formatCursor(fields: (string | number | boolean)[]): string {
  return fields.join(SEPARATOR);
}

/** `schema` receives the fields as strings. A cursor that it refuses is a 400. */
export function parseCursor<Fields>(schema: ZodType<Fields>, cursor: string): Fields {
  return parseInput(z.object({ cursor: schema }), { cursor: cursor.split(SEPARATOR) }).cursor;
}
