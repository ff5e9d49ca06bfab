import { z } from 'zod';

/** Inclusive limits, declared once for a schema and its form field. */
export interface Range {
  min: number;
  max: number;
}

export function createIntegerSchema({ min, max }: Range): z.ZodNumber {
  return z.number().int().min(min).max(max);
}
