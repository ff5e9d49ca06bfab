import type { z } from 'zod';

import type { ParseResult } from '../text/parseResult';

export type JsonObject = Record<string, unknown>;

/** A colon, and the escapes that JSON.parse turns into one. */
const COLON_FORMS = [':', '\\u003a', '\\u003A'];

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the objects in value, or none if it is not an array. */
export function listJsonObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isJsonObject) : [];
}

/** Returns undefined if root has nothing at path. */
export function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce((value, key) => Object(value)[key], root);
}

/** Uses indexOf, because a global regular expression on a long text runs Hermes out of memory. */
function countColons(json: string): number {
  let count = 0;
  for (const form of COLON_FORMS) {
    for (let index = json.indexOf(form); index !== -1; index = json.indexOf(form, index + 1)) {
      count++;
    }
  }
  return count;
}

/**
 * Rejects a repeated key, of which JSON.parse would silently keep the last. Each key has a colon, so
 * the parsed value has fewer colons than the text exactly if a key was dropped.
 */
export function parseJsonObject(text: string): ParseResult<JsonObject> {
  try {
    const value: unknown = JSON.parse(text);
    if (!isJsonObject(value)) {
      return { error: 'This JSON file must hold one object.' };
    }
    return countColons(text) === countColons(JSON.stringify(value))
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
