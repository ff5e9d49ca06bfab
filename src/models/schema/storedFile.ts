import type { z } from 'zod';

import { migrateFormat1 } from './format1';
import { hasNewerVersion, FORMAT_VERSION } from './formatVersion';
import { getValueAtPath, isJsonObject } from './json';
import { omitDefaults } from './omitDefaults';
import { parseFields } from './parseFields';
import {
  ITEM_SCHEMAS,
  type CollectionKey,
  type DataPart,
  type ItemTypes,
  type LoadResult,
} from './savedData';

/** Finds the name of an item even in a truncated file. */
const NAME_PATTERN = /"name":"([^"\\]*)"/;

/** What a stored file, or a part of a backup, holds. */
export interface ContentType<Content> {
  part: DataPart;
  schema: z.ZodType<Content>;
}

export function getItemContentType<Key extends CollectionKey>(
  key: Key,
): ContentType<ItemTypes[Key]> {
  return { part: { key, scope: 'item' }, schema: ITEM_SCHEMAS[key] };
}

function findItemName(input: unknown): string | undefined {
  const name = getValueAtPath(input, ['name']);
  return typeof name === 'string' ? name : undefined;
}

/** Checks parsed JSON. Invalid input gives no content and one problem. */
export function parseContent<Content>(
  { part, schema }: ContentType<Content>,
  input: unknown,
  parseInput = parseFields,
): LoadResult<Content | null> {
  const result = parseInput(schema, input);
  if (result.error === undefined) {
    return { content: result.value, problems: [] };
  }
  const itemName = findItemName(input);
  return {
    content: null,
    problems: [{ ...part, cause: 'damaged', itemName, detail: result.error }],
  };
}

/** A stored file is one object: "version", then the fields of its content. */
export function formatStoredFile<Content extends object>(
  { schema }: ContentType<Content>,
  content: Content,
): string {
  const [fields] = omitDefaults(schema, [content]);
  return JSON.stringify({ version: FORMAT_VERSION, ...fields });
}

/** Returns either the content, or one problem whose cause is damaged or newerVersion. */
export function parseStoredFile<Content>(
  contentType: ContentType<Content>,
  text: string,
): LoadResult<Content | null> {
  const { part } = contentType;
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch {
    const itemName = NAME_PATTERN.exec(text)?.[1];
    return { content: null, problems: [{ ...part, cause: 'damaged', itemName }] };
  }
  if (isJsonObject(file)) {
    if (hasNewerVersion(file)) {
      const itemName = findItemName(file);
      return { content: null, problems: [{ ...part, cause: 'newerVersion', itemName }] };
    }
    migrateFormat1(file);
  }
  return parseContent(contentType, file);
}
