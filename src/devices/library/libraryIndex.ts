import { z } from 'zod';

// The index.json of https://github.com/nobrega8/mbmap-library.

export const LIBRARY_INDEX_VERSION = 1;

const libraryMapSchema = z
  .object({
    /** It is relative to the directory of index.json. */
    path: z.string().min(1),
    vendor: z.string(),
    model: z.string(),
    /** Every model name or code that the map applies to. */
    models: z.array(z.string()).nullish(),
    description: z.string().nullish(),
    /** verified: tested on a device. official: written from the maker's documentation. */
    status: z.enum(['verified', 'official', 'unofficial']).catch('unofficial'),
    registers: z.number(),
  })
  .transform(({ path, vendor, model, models, description, status, registers }) => ({
    path,
    vendor,
    name: `${vendor} ${model}`,
    models: models ?? [model],
    description: description ?? '',
    status,
    registerCount: registers,
  }));

/** What the index says about one map. */
export type LibraryMap = z.infer<typeof libraryMapSchema>;

export const libraryIndexSchema = z.object({ maps: z.array(libraryMapSchema).min(1) });
