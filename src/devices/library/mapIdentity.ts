import { z } from 'zod';

import { parseMbmap } from '../../import/formats/mbmap';
import { labelTableSchema, mbmapSchema } from '../../import/formats/mbmapSchema';
import { convertAllRows, isProblem } from '../../import/importSource';
import {
  getValueAtPath,
  isJsonObject,
  listJsonObjects,
  type JsonObject,
} from '../../models/schema/json';
import type { RegisterDef } from '../../models/schema/register';
import type { LibraryMap } from './libraryIndex';

// Sections 4.6 to 4.8 of SPEC.md of https://github.com/nobrega8/mbmap-library.

const modelFieldSchema = z.discriminatedUnion('function', [
  z.object({ function: z.literal(43), object: z.coerce.number() }),
  z.object({
    function: z.literal(17),
    /** It counts bytes from the first one after the response's byte count. */
    offset: z.coerce.number(),
    type: z.enum(['uint8', 'uint16', 'string']),
    /** The byte count of a string. */
    length: z.coerce.number().optional(),
    /** Model names by decimal value. */
    enum: labelTableSchema.default({}),
  }),
]);

/** How a device can be shown to be one of map.models. */
export interface MapIdentity {
  map: LibraryMap;
  /** Its text, or the label of its value, is the model. Some devices answer only if it is read alone. */
  modelRegister: RegisterDef | null;
  /** Where the response to FC17 or FC43 holds the model. */
  modelField: z.infer<typeof modelFieldSchema> | null;
  /** rawValue is unscaled. For an integer it can be decimal or 0x text. */
  references: { register: RegisterDef; rawValue: string | number | boolean }[];
}

/** The part of each map that states an identity, by the map's path. Each one is a valid map. */
export type IdentityExcerpts = Record<string, JsonObject | undefined>;

const referenceSchema = z.union([z.string(), z.number(), z.boolean()]);

/** True for a read-only register whose labels are all names of the map's models, such as "EM540 X". */
function listsOnlyModels({ models }: LibraryMap, item: JsonObject, labels: unknown): boolean {
  const texts = isJsonObject(labels) ? Object.values(labels) : [];
  return (
    texts.length > 0 &&
    !String(item.access).includes('W') &&
    texts.every((text) => models.some((model) => `${String(text)} `.startsWith(`${model} `)))
  );
}

/** Returns null if file states no identity, or is a map for Modbus TCP only. */
export function extractIdentityExcerpt(map: LibraryMap, file: JsonObject): JsonObject | null {
  const getLabels = (item: JsonObject): unknown =>
    typeof item.enum === 'string' ? getValueAtPath(file, ['enums', item.enum]) : item.enum;
  const inlineEnum = (item: JsonObject): JsonObject => ({ ...item, enum: getLabels(item) });
  const items = listJsonObjects(file.registers).filter(
    (item) => item.role || item.enum || item.reference !== undefined,
  );
  // Some maps, such as the EM540's, label their model codes but give the register no role.
  const modelItem =
    items.find(({ role }) => role === 'model') ??
    items.find((item) => listsOnlyModels(map, item, getLabels(item)));
  const registers = items
    .filter((item) => item === modelItem || item.reference !== undefined)
    .map((item): JsonObject => (item === modelItem ? { ...item, role: 'model' } : item))
    // An identity is a raw value that is read alone, so these keys do not apply to it.
    .map(({ read_alone, read_group, scale_factor, ...item }) => inlineEnum(item));
  const field = listJsonObjects(getValueAtPath(file, ['identify', 'fields'])).find(
    ({ role }) => role === 'model',
  );
  if (file.protocol === 'tcp' || (registers.length === 0 && field === undefined)) {
    return null;
  }
  const headerKeys = ['mbmap', ...Object.keys(mbmapSchema.shape)];
  return {
    ...Object.fromEntries(headerKeys.map((key) => [key, file[key]])),
    enums: {},
    registers,
    modelField: field && {
      ...inlineEnum(field),
      function: Number(getValueAtPath(file, ['identify', 'function'])),
    },
  };
}

function parseIdentity(map: LibraryMap, excerpt: JsonObject): MapIdentity {
  const source = parseMbmap(excerpt).value;
  const rows = source ? convertAllRows(source.createConverter({})) : [];
  const items = listJsonObjects(excerpt.registers);
  const entries = rows.flatMap((row, index) =>
    isProblem(row) ? [] : { register: row.register, item: items[index] },
  );
  return {
    map,
    modelRegister: entries.find(({ item }) => item.role === 'model')?.register ?? null,
    modelField: modelFieldSchema.safeParse(excerpt.modelField).data ?? null,
    references: entries.flatMap(({ register, item }) => {
      const rawValue = referenceSchema.safeParse(item.reference).data;
      return rawValue === undefined ? [] : { register, rawValue };
    }),
  };
}

export function parseIdentities(maps: LibraryMap[], excerpts: IdentityExcerpts): MapIdentity[] {
  return maps.flatMap((map) => {
    const excerpt = excerpts[map.path];
    return excerpt ? parseIdentity(map, excerpt) : [];
  });
}
