import type { Framing } from '../../modbus/framing/framing';
import { MAX_SLAVE_ID, MIN_SLAVE_ID } from '../../modbus/pdu/limits';
import type { ReadRequest } from '../../modbus/pdu/request';
import { getBleTiming, getUsbTiming } from '../connection/linkTiming';
import type { BusConfig } from '../schema/serialConfig';
import { isCommonAsciiConfig, isCommonConfig } from './searchConfigs';

export const LISTEN_DURATION_MS = 1000;
/** The silence before a request that an Eastron meter needs, the longest among the templates. */
export const LONG_GAP_MS = 60;

/** The phone's timers fire on display frames, so a slot is a whole number of them. */
const DISPLAY_FRAME_MS = 1000 / 60;
const BLE_SLOT_MS = 50;
const THOROUGH_SLOT_MS = 115;
/** The bytes of a probe and a one-register response. */
const EXCHANGE_LENGTH = 15;
/** A slave this fast has answered before the next probe. */
const FAST_TURNAROUND_MS = 12;
const MAX_TURNAROUND_MS = 150;
const THOROUGH_MAX_TURNAROUND_MS = 1000;
/** The default latency timer of an FTDI chip is 16 ms; the rest is margin. */
const USB_LATENCY_MS = 19;

/**
 * The slots from each probe to the next. A later probe masks a slow response, and two constant
 * periods both mask the delay that is their common multiple. The first pass follows this cycle up
 * the IDs and the second follows it down; for every ID, no offset of 1 to 9 slots then has a probe
 * in both passes. The cycle was found by exhaustive search.
 */
const GAP_SLOT_COUNTS = [2, 2, 2, 3, 3, 3, 2, 3, 2, 4];
/** In the second pass, the cycle starts at this ID. */
const SECOND_PASS_ORIGIN_ID = 255;
/**
 * Most devices have one of the first IDs, which the second pass reaches last. Their probes get a
 * longer gap in the first pass, so that a meter's usual delay does not hide it until the end.
 */
const LAST_COMMON_SLAVE_ID = 3;
const COMMON_ID_GAP_SLOT_COUNT = 6;
export const MIN_GAP_SLOT_COUNT = Math.min(...GAP_SLOT_COUNTS);

/** Some devices ignore a read that they do not know. The XY-MD02 answers the second one. */
export const PROBE_READS = [
  { fc: 3, address: 0 },
  { fc: 4, address: 1 },
] as const;

type PassIndex = 0 | 1;

export interface ScanTiming {
  slotMs: number;
  /** The wire time of a probe and its response, plus the latency of the link. */
  transferMs: number;
  /** The time from the write of a probe until the slowest expected response has arrived. */
  responseWindowMs: number;
}

export interface PlannedProbe {
  request: ReadRequest;
  /** The time until the next probe. */
  gapMs: number;
}

/** Probes at one serial setting; config is null over BLE. */
export interface Sweep {
  config: BusConfig | null;
  timing: ScanTiming;
  probes: PlannedProbe[];
}

export type ScanStepName =
  'listen' | 'defaultId' | 'asciiDefaultId' | 'firstPass' | 'secondPass' | 'rareSettings';

export interface ScanStep {
  name: ScanStepName;
  sweeps: Sweep[];
  durationMs: number;
}

interface PlanOptions {
  isThorough?: boolean;
  /** The framing where config is null. */
  bleFraming?: Framing;
}

function getScanTiming(
  config: BusConfig | null,
  { isThorough, bleFraming = 'rtu' }: PlanOptions,
): ScanTiming {
  const { byteTimeMs, frameGapMs, silenceMs } = config
    ? getUsbTiming(config, config.framing)
    : getBleTiming(bleFraming);
  const wireTimeMs = EXCHANGE_LENGTH * byteTimeMs;
  const minSlotMs = Math.max(
    (wireTimeMs + Math.max(FAST_TURNAROUND_MS, frameGapMs) + frameGapMs) / MIN_GAP_SLOT_COUNT,
    config ? 0 : BLE_SLOT_MS,
    isThorough ? THOROUGH_SLOT_MS : 0,
  );
  const transferMs = wireTimeMs + (config ? USB_LATENCY_MS : silenceMs);
  return {
    slotMs: Math.ceil(minSlotMs / DISPLAY_FRAME_MS) * DISPLAY_FRAME_MS,
    transferMs,
    responseWindowMs: transferMs + (isThorough ? THOROUGH_MAX_TURNAROUND_MS : MAX_TURNAROUND_MS),
  };
}

export function createProbeRequest(slaveId: number, passIndex: PassIndex): ReadRequest {
  return { slaveId, ...PROBE_READS[passIndex], quantity: 1, values: null };
}

function planPass({ slotMs, responseWindowMs }: ScanTiming, passIndex: PassIndex): PlannedProbe[] {
  return Array.from({ length: MAX_SLAVE_ID }, (_, index) => {
    const slaveId = passIndex === 0 ? MIN_SLAVE_ID + index : MAX_SLAVE_ID - index;
    const cycleIndex = passIndex === 0 ? slaveId : SECOND_PASS_ORIGIN_ID - slaveId;
    const slotCount =
      passIndex === 0 && slaveId <= LAST_COMMON_SLAVE_ID
        ? COMMON_ID_GAP_SLOT_COUNT
        : GAP_SLOT_COUNTS[cycleIndex % GAP_SLOT_COUNTS.length];
    return {
      request: createProbeRequest(slaveId, passIndex),
      gapMs: index === MAX_SLAVE_ID - 1 ? responseWindowMs : slotCount * slotMs,
    };
  });
}

/** The second probe waits half as long, so that both fit into 10 s at every setting. */
function planDefaultId({ responseWindowMs }: ScanTiming, passIndex: PassIndex): PlannedProbe[] {
  const gapMs = responseWindowMs - (passIndex * MAX_TURNAROUND_MS) / 2;
  return [{ request: createProbeRequest(MIN_SLAVE_ID, passIndex), gapMs }];
}

export function sumProbeGapsMs(sweeps: Sweep[]): number {
  return sweeps.flatMap(({ probes }) => probes).reduce((sum, { gapMs }) => sum + gapMs, 0);
}

/** Returns the steps of a scan of configs, which are in order of likelihood. */
export function planScan(configs: (BusConfig | null)[], options: PlanOptions = {}): ScanStep[] {
  function createStep(
    name: ScanStepName,
    stepConfigs: typeof configs,
    passIndices: PassIndex[],
    planProbes = planPass,
  ): ScanStep {
    const sweeps = passIndices.flatMap((passIndex) =>
      stepConfigs.map((config) => {
        const timing = getScanTiming(config, options);
        return { config, timing, probes: planProbes(timing, passIndex) };
      }),
    );
    return { name, sweeps, durationMs: sumProbeGapsMs(sweeps) };
  }

  const rareConfigs = configs.slice(1).filter((config) => config && !isCommonConfig(config));
  const likelyConfigs = configs.filter((config) => !rareConfigs.includes(config));
  const asciiConfigs = rareConfigs.filter((config) => config && isCommonAsciiConfig(config));
  const defaultIdConfigs = configs.filter(
    (config, index) => index === 0 || config?.framing === 'rtu',
  );
  const steps: ScanStep[] = [
    { name: 'listen', sweeps: [], durationMs: LISTEN_DURATION_MS },
    createStep('defaultId', configs.length > 1 ? defaultIdConfigs : [], [0, 1], planDefaultId),
    createStep('asciiDefaultId', asciiConfigs, [0], planDefaultId),
    createStep('firstPass', likelyConfigs, [0]),
    createStep('secondPass', likelyConfigs, [1]),
    createStep('rareSettings', rareConfigs, [0, 1]),
  ];
  return steps.filter(({ durationMs }) => durationMs > 0);
}
