import { z } from 'zod';

import { profileSchema, type Profile } from '../models/schema/profile';
import { createTextMatcher } from '../models/text/textSearch';
import { valueRulesSchema } from './recognition/valueRules';
import chintDtsu666 from './templates/chint-dtsu666.json';
import deltaVfdE from './templates/delta-vfd-e.json';
import eastronSdm120 from './templates/eastron-sdm120.json';
import eastronSdm630 from './templates/eastron-sdm630.json';
import epeverTracer from './templates/epever-tracer.json';
import pzem004t from './templates/pzem-004t-v3.json';
import pzem017 from './templates/pzem-017.json';
import renogyRover from './templates/renogy-rover.json';
import siemensV20 from './templates/siemens-sinamics-v20.json';
import waveshareRelay from './templates/waveshare-relay-8.json';
import xyMd02 from './templates/xy-md02.json';

/** The files of one category must be adjacent. */
const TEMPLATE_FILES = [
  eastronSdm630,
  eastronSdm120,
  chintDtsu666,
  pzem004t,
  pzem017,
  xyMd02,
  waveshareRelay,
  epeverTracer,
  renogyRover,
  siemensV20,
  deltaVfdE,
];

/** What a template's file holds besides a profile. */
const templateFieldsSchema = z.object({
  category: z.enum(['Energy meters', 'Sensors', 'Relays', 'Solar chargers', 'Motor drives']),
  summary: z.string(),
  /** If false, profile.slaveId is an ID that any unit answers, so it suits a bus with one unit only. */
  hasFactorySlaveId: z.boolean().default(true),
  recognition: valueRulesSchema,
});
type TemplateFields = z.infer<typeof templateFieldsSchema>;

export interface Template extends TemplateFields {
  profile: Profile;
}

/** Returns the templates, grouped by category. */
export function loadTemplates(): Template[] {
  return TEMPLATE_FILES.map((file) => ({
    ...templateFieldsSchema.parse(file),
    profile: profileSchema.parse(file),
  }));
}

/** A note is not searched, because it also names the models that the template does not fit. */
export function searchTemplates(templates: Template[], query: string): Template[] {
  const isMatch = createTextMatcher(query);
  return templates.filter(({ profile, category, summary }) =>
    isMatch(`${profile.name} ${category} ${summary}`),
  );
}
