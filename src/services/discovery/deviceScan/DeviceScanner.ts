import {
  getBusConfig,
  hasBusConfig,
  type ConnectionState,
} from '../../../models/connection/connectionState';
import {
  LISTEN_DURATION_MS,
  planScan,
  sumProbeGapsMs,
  type ScanStep,
  type ScanStepName,
  type Sweep,
} from '../../../models/discovery/scanPlan';
import { listSearchConfigs } from '../../../models/discovery/searchConfigs';
import type { BusConfig } from '../../../models/schema/serialConfig';
import type { BusServices } from '../../BusServices';
import { ThrottledStore } from '../../ThrottledStore';
import { waitForDelay } from '../../timers';
import { ScanRunner, type ScanContext } from '../ScanRunner';
import {
  INITIAL_DEVICE_SCAN_STATE,
  type DeviceScanOptions,
  type DeviceScanState,
  type ScanPosition,
  type SlaveLocation,
} from './deviceScanState';
import { Prober, type ProberListener } from './Prober';

/** Many devices ignore parity errors, so an ID at one baud rate is one device at every parity. */
function isSameSlave(first: SlaveLocation, second: SlaveLocation): boolean {
  return (
    first.slaveId === second.slaveId &&
    first.config?.baudRate === second.config?.baudRate &&
    first.config?.framing === second.config?.framing
  );
}

/** Over BLE the serial settings are unknown, so the only config is null. */
function listScanConfigs(
  state: ConnectionState,
  { searchesSettings }: DeviceScanOptions,
): (BusConfig | null)[] {
  const { usbDevice } = state;
  const config = getBusConfig(state);
  if (usbDevice === null) {
    return [null];
  }
  return searchesSettings ? listSearchConfigs(config, usbDevice) : [config];
}

/** Find devices: sweeps the slave IDs with reads, at one serial setting or at all of them. */
export class DeviceScanner {
  private readonly store: ThrottledStore<DeviceScanState>;
  readonly getState: ThrottledStore<DeviceScanState>['getState'];
  readonly subscribe: ThrottledStore<DeviceScanState>['subscribe'];

  private readonly runner: ScanRunner;

  constructor(services: BusServices) {
    this.runner = new ScanRunner(services);
    this.store = new ThrottledStore(services.clock, INITIAL_DEVICE_SCAN_STATE);
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
    const { otherMasterGuard } = services.requestQueue;
    otherMasterGuard.subscribe(() => {
      if (otherMasterGuard.getState() !== null && this.getState().status === 'running') {
        // That master's traffic explains the responses that were corrupt or came twice.
        this.store.updateState({ hasForeignTraffic: true, sharedIds: [] });
      }
    });
    services.connection.on('deviceChange', () => {
      void this.stop().then(() => this.store.resetState(INITIAL_DEVICE_SCAN_STATE));
    });
  }

  /** Resolves when the scan has ended. Does nothing if one is running or the bus is unavailable. */
  start(options: DeviceScanOptions = {}): Promise<void> {
    return this.runner.runScan(
      (context) => this.runScan(context, options),
      (status) => this.store.updateState({ status }),
    );
  }

  stop(): Promise<void> {
    return this.runner.stop();
  }

  private async runScan(context: ScanContext, options: DeviceScanOptions): Promise<void> {
    const connectionState = context.connection.getState();
    const configs = listScanConfigs(connectionState, options);
    const planOptions = { isThorough: options.isThorough, bleFraming: connectionState.framing };
    const initialSteps = planScan(configs, planOptions);
    this.store.resetState({
      ...INITIAL_DEVICE_SCAN_STATE,
      status: 'running',
      options,
      steps: initialSteps,
    });

    await this.listenForTraffic(context);
    await this.runSweeps(context, initialSteps, ['defaultId']);
    // All devices of one bus use the same framing, so an answer in RTU makes ASCII unlikely.
    const triesAscii = this.getState().devices.length === 0;
    if (triesAscii) {
      await this.runSweeps(context, initialSteps, ['asciiDefaultId']);
    }
    // The settings of one device are the likeliest for the rest of its bus.
    const likeliestConfig = this.getState().devices.at(0)?.config ?? configs[0];
    const steps = planScan([...new Set([likeliestConfig, ...configs])], planOptions).filter(
      ({ name }) => triesAscii || name !== 'asciiDefaultId',
    );
    this.store.updateState({ steps });
    await this.runSweeps(context, steps, ['firstPass', 'secondPass', 'rareSettings']);
  }

  /** Gives the queue time to notice another master before the first probe. */
  private async listenForTraffic({ clock, signal }: ScanContext): Promise<void> {
    await waitForDelay(clock, LISTEN_DURATION_MS, signal);
    this.updatePosition({ completedMs: signal.aborted ? 0 : LISTEN_DURATION_MS });
  }

  private async runSweeps(
    context: ScanContext,
    steps: ScanStep[],
    names: ScanStepName[],
  ): Promise<void> {
    const { connection, signal } = context;
    const sweeps = steps.flatMap((step) => (names.includes(step.name) ? step.sweeps : []));
    while (sweeps.length > 0 && !signal.aborted) {
      const { config } = sweeps[0];
      const endIndex = sweeps.findIndex((sweep) => sweep.config !== config);
      const configSweeps = sweeps.splice(0, endIndex === -1 ? sweeps.length : endIndex);
      const isCurrent = config === null || hasBusConfig(connection.getState(), config);
      if (isCurrent || (await connection.setConfig(config))) {
        await this.probeConfig(context, configSweeps);
      } else {
        const completedMs = this.getState().position.completedMs + sumProbeGapsMs(configSweeps);
        this.updatePosition({ completedMs });
      }
    }
  }

  /** The recheck comes last, because a slave that a later pass finds explains its corrupt bytes. */
  private async probeConfig(context: ScanContext, sweeps: Sweep[]): Promise<void> {
    const [{ config, timing }] = sweeps;
    const prober = new Prober(context, timing, this.createListener(config));
    await prober.sendProbes(
      sweeps.flatMap(({ probes }) => probes),
      ({ request: { slaveId }, gapMs }) =>
        this.updatePosition({
          slaveId,
          config,
          isRecheck: false,
          completedMs: this.getState().position.completedMs + gapMs,
        }),
    );
    await prober.recheckProbes();
    prober.close();
  }

  private createListener(config: BusConfig | null): ProberListener {
    const { store } = this;
    const isShared = (slaveId: number): boolean =>
      this.getState().sharedIds.some(
        (shared) => shared.slaveId === slaveId && shared.config === config,
      );
    return {
      isKnown: (slaveId) =>
        isShared(slaveId) ||
        this.getState().devices.some((device) => isSameSlave(device, { slaveId, config })),
      onResponse: (response) => {
        const device = { ...response, slaveId: response.request.slaveId, config };
        const { devices, sharedIds } = this.getState();
        store.updateState({
          devices: devices.some((known) => isSameSlave(known, device))
            ? devices
            : [...devices, device],
          // Its responses were corrupt because the parity was wrong.
          sharedIds: sharedIds.filter((shared) => !isSameSlave(shared, device)),
        });
      },
      onSharedId: (slaveId) => {
        const { sharedIds, hasForeignTraffic } = this.getState();
        const location = { slaveId, config };
        if (!hasForeignTraffic && !sharedIds.some((shared) => isSameSlave(shared, location))) {
          store.updateState({ sharedIds: [...sharedIds, location] });
        }
      },
      onRecheck: (slaveId) => this.updatePosition({ slaveId, isRecheck: true }),
      isLineNoisy: () => this.getState().hasForeignTraffic,
      onLineNoise: () => store.updateState({ hasForeignTraffic: true }),
    };
  }

  private updatePosition(changes: Partial<ScanPosition>): void {
    this.store.changeState((state) => ({ ...state, position: { ...state.position, ...changes } }));
  }
}
