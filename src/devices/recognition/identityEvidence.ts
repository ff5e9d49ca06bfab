import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { RegisterValue } from '../../modbus/values/dataTypes';
import type { RegisterDef, ValueLabels } from '../../models/schema/register';
import type { LibraryMap } from '../library/libraryIndex';
import type { MapIdentity } from '../library/mapIdentity';
import { SUNSPEC_MARKER } from '../sunSpec/readSunSpec';
import type { SelfDescription } from './selfDescription';

/** How unlikely it is that another device returns the same value. Strengths are added up. */
export const STRENGTH = { none: 0, smallNumber: 1, shortCode: 4, longCode: 8, text: 12 };

/** Most registers that hold a setting or a state hold a number below this. */
const MIN_CODE = 16;
const MIN_LONG_CODE = 256;
const MIN_TEXT_LENGTH = 3;
const VENDOR_OBJECT_ID = 0;
/** The product code, the product name and the model name. */
const MODEL_OBJECT_IDS = [1, 4, 5];

/** One response that agrees with a map. */
export interface Evidence {
  strength: number;
  /** The model that the response names, if it names one. */
  model: string | null;
}

function getStrength(value: RegisterValue): number {
  if (typeof value === 'string') {
    const { length } = value.trim();
    return length >= MIN_TEXT_LENGTH ? STRENGTH.text : length * STRENGTH.smallNumber;
  }
  const code = Number(value);
  if (code <= 0 || code === 0xffff) {
    return STRENGTH.none;
  }
  if (code < MIN_CODE) {
    return STRENGTH.smallNumber;
  }
  const isCommon = code % 100 === 0 || Number.isInteger(Math.log2(code)) || code === SUNSPEC_MARKER;
  return code < MIN_LONG_CODE || isCommon ? STRENGTH.shortCode : STRENGTH.longCode;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z\d+]+/g) ?? [];
}

/**
 * Returns the model with which text ends, ignoring case and punctuation. Words before it are a
 * brand, as in "PowerLogic PM5560", but words after it make another model, as in "DTSU666-H".
 */
function findModelInText(models: string[], text: string): string | undefined {
  const endings = splitWords(text).map((_, index, words) => words.slice(index).join(''));
  return models.find((model) => endings.includes(splitWords(model).join('')));
}

/** Returns the model names by decimal code. A table can also list models that have other maps. */
function getModelsByCode(models: string[], labels: ValueLabels): ValueLabels {
  const entries = Object.entries(labels);
  if (entries.length === 0) {
    return Object.fromEntries(models.filter(Number).map((model) => [model, model]));
  }
  const joinWords = (text: string): string => splitWords(text).join('');
  const ownEntries = entries.filter(([, label]) =>
    models.some((model) => joinWords(label).includes(joinWords(model))),
  );
  return ownEntries.length > 0 ? Object.fromEntries(ownEntries) : labels;
}

/** False for a numeric register whose codes the map does not give. */
export function canIdentifyModel({ models }: LibraryMap, register: RegisterDef): boolean {
  return (
    register.dataType === 'string' ||
    Object.keys(getModelsByCode(models, register.valueLabels)).length > 0
  );
}

/** Returns null unless value, which is a model's name or its code in labels, is a model of map. */
export function compareModel(
  { models }: LibraryMap,
  value: RegisterValue,
  labels: ValueLabels = {},
): Evidence | null {
  const model =
    typeof value === 'string'
      ? findModelInText(models, value)
      : getModelsByCode(models, labels)[String(value)];
  return model === undefined
    ? null
    : { model, strength: getStrength(typeof value === 'string' ? model : value) };
}

/** Returns null unless value is the reference value. */
export function compareReference(
  value: RegisterValue,
  reference: string | number | boolean,
): Evidence | null {
  const isEqual =
    typeof value === 'string'
      ? value.replace(/[\0 ]+$/, '') === reference
      : Number(value) === Number(reference);
  return isEqual ? { model: null, strength: getStrength(value) } : null;
}

/** Compares the field of the FC17 or FC43 response that the map names. */
export function compareModelField(
  { map, modelField: field }: MapIdentity,
  { objects, serverId }: SelfDescription,
): Evidence | null {
  if (field === null) {
    return null;
  }
  if (field.function === 43) {
    const object = objects.find(({ id }) => id === field.object);
    return object ? compareModel(map, latin1toString(object.bytes)) : null;
  }
  const byteCount = { uint8: 1, uint16: 2, string: field.length ?? 0 }[field.type];
  const bytes = serverId.subarray(field.offset, field.offset + byteCount);
  if (bytes.length < byteCount) {
    return null;
  }
  const value =
    field.type === 'string'
      ? latin1toString(bytes)
      : bytes.reduce((code, byte) => (code << 8) | byte);
  return compareModel(map, value, field.enum);
}

/** Compares the maker and the model in the FC43 objects, which needs no identity in the map. */
export function compareDeviceIdObjects(
  map: LibraryMap,
  { objects }: SelfDescription,
): Evidence | null {
  const getTexts = (ids: number[]): string[] =>
    objects.filter(({ id }) => ids.includes(id)).map(({ bytes }) => latin1toString(bytes));
  const isSameVendor = getTexts([VENDOR_OBJECT_ID]).some((text) =>
    splitWords(text).includes(splitWords(map.vendor)[0]),
  );
  const modelTexts = isSameVendor ? getTexts(MODEL_OBJECT_IDS) : [];
  return modelTexts.map((text) => compareModel(map, text)).find(Boolean) ?? null;
}
