import { createSensor } from '../../../dev/simulator/devices/sensor';
import { createLinkValues } from '../../../src/models/commissioning/linkDraft';
import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';
import { getTemplateProfile } from '../data/profiles';
import { connectCommissioning } from './commissioning';

export const METER_PROFILE = getTemplateProfile('eastron-sdm630');
export const SENSOR_PROFILE = getTemplateProfile('xy-md02');
export const FACTORY_LINK = { ...DEFAULT_SERIAL_CONFIG, framing: 'rtu', slaveId: 1 };
export const FAST_CONFIG = { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 };
export const NEW_SETTINGS = { slaveId: 5, baudRate: 19200 };

export const createFactorySensor = () => createSensor(1, DEFAULT_SERIAL_CONFIG);

/** Connects to slaves. changeLink() addresses the one at FACTORY_LINK, and resolves to its failure. */
export async function connectLinkChanger(profile, ...slaves) {
  const services = await connectCommissioning(profile, slaves);
  const { linkChanger, savedData, runTask } = services;
  const getChange = () => savedData.linkChanges.getState().at(-1);

  async function changeLink(settings = NEW_SETTINGS, previousChange = undefined) {
    const values = createLinkValues(profile, FACTORY_LINK, { ...FACTORY_LINK, ...settings }).value;
    const request = { profileSlaveId: 1, slaveId: 1, values, previousChange };
    return (await runTask(linkChanger.changeLink(profile, request))).failure;
  }

  const recheckChange = () => runTask(linkChanger.recheckChange(profile, getChange()));
  return { ...services, getChange, changeLink, recheckChange };
}
