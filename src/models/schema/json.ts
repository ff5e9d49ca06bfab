import type { z } from 'zod';

import type { ParseResult } from '../text/parseResult';

export type JsonObject = Record<string, unknown>;

const STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"/g;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function countKeys(json: string): number {
  return json.replace(STRING_PATTERN, '').split(':').length - 1;
}

/** Refuses a repeated key, of which JSON.parse would silently keep the last. */
export function parseJsonObject(text: string): ParseResult<JsonObject> {
  try {
    const value: unknown = JSON.parse(text);
    if (!isJsonObject(value)) {
      return { error: 'This JSON file must hold one object.' };
    }
    return countKeys(text) === countKeys(JSON.stringify(value))
      ? { value }
      : { error: 'An object in this JSON file has the same key twice.' };
  } catch (error) {
    return { error: `This file is not valid JSON. ${(error as Error).message}` };
  }
}

/** Returns the first issue. A refinement's message is in the user's words and needs no path. */
export function describeSchemaError({ issues: [{ code, path, message }] }: z.ZodError): string {
  return code === 'custom' || path.length === 0 ? message : `${path.join('.')}: ${message}`;
}
