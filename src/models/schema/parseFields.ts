import type { z } from 'zod';

import { describeSchemaIssue } from '../text/describeSchemaIssue';
import type { ParseResult } from '../text/parseResult';
import { getValueAtPath, isJsonObject } from './json';

type FieldParser = <Value>(schema: z.ZodType<Value>, input: unknown) => ParseResult<Value>;

/** The schemas require these texts, but allow them to be empty. */
const OPTIONAL_TEXT_KEYS = ['label', 'unit'];

/** Checks parsed JSON against schema, and describes the first invalid field. */
export const parseFields: FieldParser = (schema, input) => {
  const result = schema.safeParse(input);
  return result.success
    ? { value: result.data }
    : { error: describeSchemaIssue(result.error.issues[0], input) };
};

function getCandidateValues(issue: z.core.$ZodIssue, text: string): unknown[] {
  if (issue.code === 'invalid_value') {
    return issue.values;
  }
  const expectedType = issue.code === 'invalid_type' ? issue.expected : null;
  return [text, Number(text), true, false].filter((value) => typeof value === expectedType);
}

/** Replaces the field that issue is about, if its meaning is unambiguous. */
function repairField(input: unknown, issue: z.core.$ZodIssue): void {
  const parent = getValueAtPath(input, issue.path.slice(0, -1));
  if (!isJsonObject(parent)) {
    return;
  }
  const key = String(issue.path.at(-1));
  const value = parent[key];
  if (value === null || value === undefined) {
    parent[key] = OPTIONAL_TEXT_KEYS.includes(key) ? '' : undefined;
  } else if (typeof value !== 'object') {
    const text = String(value);
    parent[key] =
      getCandidateValues(issue, text).find(
        (candidate) => String(candidate).toLowerCase() === text.toLowerCase(),
      ) ?? value;
  }
}

/**
 * Like parseFields, but also takes null for a field that may be left out, a value with or without
 * quotes, and a keyword in any letter case. It repairs such fields of input in place.
 */
export const parseHandEditedFields: FieldParser = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) {
    return { value: result.data };
  }
  result.error.issues.forEach((issue) => repairField(input, issue));
  return parseFields(schema, input);
};
