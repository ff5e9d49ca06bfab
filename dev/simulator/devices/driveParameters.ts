/** Groups are numbered from 10, and parameter 23.12 has address 2312. */
const FIRST_GROUP_NUMBER = 10;
const GROUP_NAMES = [
  'Digital inputs',
  'Relay outputs',
  'Analog inputs',
  'Analog outputs',
  'Pulse input',
  'Extension module',
  'Operating mode',
  'Start and stop',
  'Direction',
  'Jogging',
  'Speed reference',
  'Preset speeds',
  'Skip bands',
  'Ramps',
  'Speed control',
  'Torque control',
  'Flux control',
  'Voltage curve',
  'Limits',
  'Fault handling',
  'Supervision',
  'Timers',
  'Motor protection',
  'Load analysis',
  'Process PID 1',
  'Process PID 2',
  'Sleep function',
  'Brake chopper',
  'Mechanical brake',
  'Energy saving',
  'Pump control',
  'Fan control',
  'Fire mode',
  'Keypad',
  'Fieldbus',
  'Encoder',
  'Motor data',
  'System',
];
const PARAMETERS_PER_GROUP = 50;

const SETTING_KINDS = [
  { name: 'source', unit: '', scale: 1, maxWord: 15 },
  { name: 'delay', unit: 's', scale: 0.1, maxWord: 6000 },
  { name: 'gain', unit: '%', scale: 0.1, maxWord: 2000 },
  { name: 'low limit', unit: 'Hz', scale: 0.01, maxWord: 5000 },
  { name: 'high limit', unit: 'Hz', scale: 0.01, maxWord: 50000 },
  { name: 'filter time', unit: 'ms', scale: 1, maxWord: 10000 },
  { name: 'threshold', unit: 'A', scale: 0.01, maxWord: 400 },
];

const TIME_KIND = { unit: 's', scale: 0.1, maxWord: 18000, initialWord: 200 };
/** The first parameters of a group, for those that a user would look for by name. */
const NAMED_PARAMETERS: Record<string, Partial<DriveParameter>[] | undefined> = {
  Ramps: [
    { ...TIME_KIND, name: 'Acceleration time' },
    { ...TIME_KIND, name: 'Deceleration time' },
  ],
};

/** A writable uint16 holding register. */
interface DriveParameter {
  address: number;
  groupNumber: number;
  groupName: string;
  name: string;
  unit: string;
  scale: number;
  maxWord: number;
  initialWord: number;
}

function createGroupParameters(groupName: string, groupIndex: number): DriveParameter[] {
  const groupNumber = FIRST_GROUP_NUMBER + groupIndex;
  // As on a real drive, unassigned numbers break each group into short runs.
  const runLength = 3 + (groupIndex % 5);
  return Array.from({ length: PARAMETERS_PER_GROUP }, (_, index) => {
    const address = 100 * groupNumber + 1 + index + Math.floor(index / runLength);
    const kind = SETTING_KINDS[index % SETTING_KINDS.length];
    return {
      ...kind,
      address,
      groupNumber,
      groupName,
      name: `${groupName} ${kind.name} ${1 + Math.floor(index / SETTING_KINDS.length)}`,
      initialWord: (address * 7919) % kind.maxWord,
      ...NAMED_PARAMETERS[groupName]?.[index],
    };
  });
}

export const DRIVE_PARAMETERS = GROUP_NAMES.flatMap(createGroupParameters);
