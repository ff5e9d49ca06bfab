import {
  playTraffic,
  READ_0,
  repeatSteps,
  startListening,
  VALUE_7,
  type TrafficStep,
} from './listening';
import { stopAndReadRecording } from './recording';

export function createCycles(
  count: number,
  periodMs: number,
  steps: TrafficStep[] = [READ_0, VALUE_7],
) {
  return repeatSteps(count, ...steps, periodMs);
}

/** Records the other master's traffic as the profile of registers. */
export async function startListenRecording(registers, steps: TrafficStep[]) {
  const services = await startListening(registers);
  await services.startListener();
  services.recorder.start('zeroBased');
  await playTraffic(services.platform, steps);
  return services;
}

export async function recordTraffic(registers, ...steps: TrafficStep[]) {
  return stopAndReadRecording(await startListenRecording(registers, steps));
}
