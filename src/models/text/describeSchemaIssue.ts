import type { z } from 'zod';

import { getValueAtPath } from '../schema/json';

const MAX_QUOTED_LENGTH = 40;
/** A field of a schema, as opposed to a list index or a key such as "-1" or "usb:1a86:7523:0". */
const FIELD_KEY_PATTERN = /^[a-z]+$/i;

/** Any other key is split into its words: dataType is "data type". */
const FIELD_NAMES = new Map([
  ['id', 'ID'],
  ['slaveId', 'slave ID'],
  ['fc', 'function code'],
  ['writeFc', 'write function code'],
  ['pollMs', 'poll interval'],
  ['timeoutMs', 'response timeout'],
  ['responseTimeoutMs', 'response timeout'],
  ['requestGapMs', 'request gap'],
  ['interFrameMs', 'inter-frame gap'],
  ['delayAfterMs', 'delay'],
  ['createdAt', 'creation time'],
  ['updatedAt', 'time of the last edit'],
  ['registers', 'list of registers'],
  ['steps', 'list of steps'],
]);

function getFieldName(path: PropertyKey[]): string {
  const key = path.map(String).findLast((segment) => FIELD_KEY_PATTERN.test(segment)) ?? 'content';
  return FIELD_NAMES.get(key) ?? key.replace(/[A-Z]/g, ' $&').toLowerCase();
}

/** Returns text such as 'Register 3, “Flow”: ', or '' outside a register or a step. */
function describeLocation([listKey, index]: PropertyKey[], input: unknown): string {
  if (typeof index !== 'number') {
    return '';
  }
  const label = getValueAtPath(input, [listKey, index, 'label']);
  const position = `${listKey === 'steps' ? 'Step' : 'Register'} ${index + 1}`;
  return typeof label === 'string' && label !== '' ? `${position}, “${label}”: ` : `${position}: `;
}

function describeField(issue: z.core.$ZodIssue, value: unknown): string {
  if (issue.code === 'custom') {
    return issue.message;
  }
  const field = `The ${getFieldName(issue.path)}`;
  if (value === undefined || value === null || value === '') {
    return `${field} is missing`;
  }
  if (issue.code === 'too_big') {
    return `${field} is over the limit of ${issue.maximum}`;
  }
  if (issue.code === 'too_small') {
    return Array.isArray(value)
      ? `${field} is empty`
      : `${field} must be at least ${issue.minimum}`;
  }
  const quotedValue =
    typeof value === 'object' ? '' : ` “${String(value).slice(0, MAX_QUOTED_LENGTH)}”`;
  return `${field}${quotedValue} is not ${issue.code === 'invalid_value' ? 'known' : 'valid'}`;
}

/** Returns text such as 'Register 3, “Flow”: The data type “float128” is not known.' */
export function describeSchemaIssue(issue: z.core.$ZodIssue, input: unknown): string {
  const value = getValueAtPath(input, issue.path);
  return `${describeLocation(issue.path, input)}${describeField(issue, value)}.`;
}
