import { profileSchema, type Profile } from '../models/schema/profile';
import { createTextMatcher } from '../models/text/textSearch';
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

export interface Template {
  category: 'Energy meters' | 'Sensors' | 'Relays' | 'Solar chargers' | 'Motor drives';
  summary: string;
  profile: Profile;
  /** If false, profile.slaveId is an ID that any unit answers, so it suits a bus with one unit only. */
  hasFactorySlaveId: boolean;
}

function createTemplate(category: Template['category'], summary: string, file: unknown): Template {
  return { category, summary, profile: profileSchema.parse(file), hasFactorySlaveId: true };
}

/** Returns the templates, grouped by category. */
export function loadTemplates(): Template[] {
  return [
    createTemplate('Energy meters', 'Three-phase', eastronSdm630),
    createTemplate('Energy meters', 'Single-phase', eastronSdm120),
    createTemplate('Energy meters', 'Three-phase', chintDtsu666),
    createTemplate('Energy meters', 'AC; also PZEM-014 and PZEM-016', pzem004t),
    createTemplate('Energy meters', 'DC; also PZEM-003', pzem017),
    createTemplate('Sensors', 'Temperature and humidity', xyMd02),
    createTemplate('Relays', '8 channels', waveshareRelay),
    createTemplate('Solar chargers', 'Charge controller', epeverTracer),
    {
      ...createTemplate('Solar chargers', 'Also Wanderer and Adventurer', renogyRover),
      hasFactorySlaveId: false,
    },
    createTemplate('Motor drives', 'Frequency inverter (VFD)', siemensV20),
    createTemplate('Motor drives', 'Also VFD-EL; Modbus ASCII', deltaVfdE),
  ];
}

/** A note is not searched, because it also names the models that the template does not fit. */
export function searchTemplates(templates: Template[], query: string): Template[] {
  const isMatch = createTextMatcher(query);
  return templates.filter(({ profile, category, summary }) =>
    isMatch(`${profile.name} ${category} ${summary}`),
  );
}
