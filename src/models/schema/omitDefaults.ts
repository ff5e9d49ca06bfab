import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { JsonObject } from './json';

/**
 * Returns items without the fields that equal their default in itemSchema, also inside the lists
 * that they hold. That leaves about a third of a register's JSON.
 */
export function omitDefaults(itemSchema: z.core.$ZodType, items: object[]): object[] {
  if (!(itemSchema instanceof z.ZodObject)) {
    return items;
  }
  const fields = Object.entries(itemSchema.shape).map(([key, schema]) => ({
    key,
    defaultValue: schema instanceof z.ZodDefault ? schema.def.defaultValue : undefined,
    elementSchema: schema instanceof z.ZodArray ? schema.element : null,
  }));
  return items.map((item) => {
    const keptFields: JsonObject = {};
    for (const { key, defaultValue, elementSchema } of fields) {
      const value = (item as JsonObject)[key];
      if (!isEqual(defaultValue, value)) {
        keptFields[key] = elementSchema ? omitDefaults(elementSchema, value as object[]) : value;
      }
    }
    return keptFields;
  });
}
