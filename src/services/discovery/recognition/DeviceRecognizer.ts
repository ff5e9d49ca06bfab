import {
  rankCandidates,
  readPreviewValues,
  type Candidate,
  type DeviceMatch,
} from '../../../devices/recognition/candidate';
import {
  listCandidateIdentities,
  matchLibraryMap,
} from '../../../devices/recognition/matchLibraryMap';
import {
  listDeviceProperties,
  type DeviceProperty,
  type SelfDescription,
} from '../../../devices/recognition/selfDescription';
import { satisfiesValueRules } from '../../../devices/recognition/valueRules';
import { readSunSpec } from '../../../devices/sunSpec/readSunSpec';
import { loadTemplates } from '../../../devices/templates';
import { getProfileSettings } from '../../../models/connection/connectionState';
import type { BusServices } from '../../BusServices';
import type { DeviceLibrary } from '../../library/DeviceLibrary';
import type { ReadableStore } from '../../Store';
import { ThrottledStore } from '../../ThrottledStore';
import { ScanRunner, type ScanContext, type ScanEndReason } from '../ScanRunner';
import { RecognitionLink, type TimeoutMode } from './RecognitionLink';
import { RecognitionReader } from './RecognitionReader';

type RecognitionStep = 'sunSpec' | 'templates' | 'selfDescription' | 'library';

export interface RecognitionState {
  /** noResponse: the slave has stopped answering, or stays busy. */
  status: 'idle' | 'running' | ScanEndReason | 'noResponse';
  slaveId: number;
  /** From 0 to 1, for each step that has begun. */
  progress: Partial<Record<RecognitionStep, number>>;
  /** True once the slave has sent any valid response, an exception included. */
  hasAnswered: boolean;
  /** True if the response to a request stayed damaged, late or busy. */
  hasFailedRequest: boolean;
  /** Best first. Each profile has the slave ID and the serial settings at which the device answered. */
  candidates: Candidate[];
  properties: DeviceProperty[];
}

const INITIAL_STATE: RecognitionState = {
  status: 'idle',
  slaveId: 1,
  progress: {},
  hasAnswered: false,
  hasFailedRequest: false,
  candidates: [],
  properties: [],
};

/** One pass through the steps. Once it is aborted, every read fails at once and nothing is published. */
class RecognitionRun {
  constructor(
    private readonly context: ScanContext,
    private readonly reader: RecognitionReader,
    private readonly library: DeviceLibrary,
    private readonly store: ThrottledStore<RecognitionState>,
  ) {}

  async runSteps(): Promise<void> {
    await this.reader.measureLatency();
    await this.matchSunSpec();
    await this.matchItems('templates', loadTemplates(), async ({ profile, recognition }) =>
      (await satisfiesValueRules(this.reader, profile, recognition))
        ? { source: 'template', isCertain: false, profile }
        : null,
    );
    const description = await this.reader.readSelfDescription();
    this.addProperties(listDeviceProperties(description));
    this.setProgress('selfDescription', 1);
    // The first use of a library can wait for its identities, which must not delay Stop.
    await Promise.race([this.matchLibrary(description), waitForAbort(this.context.signal)]);
    await this.reader.link.repeatUnverifiedRequest();
    await this.reader.link.checkPresence();
    this.publishChanges();
  }

  private async matchSunSpec(): Promise<void> {
    const device = await readSunSpec(this.reader);
    if (device !== null) {
      this.addProperties(device.properties);
      await this.addCandidate(device.match);
    }
    this.setProgress('sunSpec', 1);
  }

  private async matchLibrary(description: SelfDescription): Promise<void> {
    const identities = await this.library.loadIdentities();
    const { archive } = this.library.getState();
    if (archive !== null) {
      await this.matchItems(
        'library',
        listCandidateIdentities(archive.maps, identities, description),
        (identity) => matchLibraryMap(this.reader, archive, identity, description),
      );
    }
  }

  private async matchItems<Item>(
    step: RecognitionStep,
    items: Item[],
    findMatch: (item: Item) => Promise<DeviceMatch | null>,
  ): Promise<void> {
    for (let index = 0; index < items.length && !this.context.signal.aborted; index++) {
      const match = await findMatch(items[index]);
      if (match !== null) {
        await this.addCandidate(match);
      }
      this.setProgress(step, (index + 1) / items.length);
    }
  }

  private async addCandidate(match: DeviceMatch): Promise<void> {
    const { reader, context } = this;
    const previewValues = await readPreviewValues(reader, match.profile);
    const profile = {
      ...match.profile,
      ...getProfileSettings(context.connection.getState()),
      slaveId: reader.slaveId,
      requestGapMs: Math.max(match.profile.requestGapMs, reader.link.getGapMs()),
    };
    this.publishChanges(({ candidates }) => ({
      candidates: rankCandidates([...candidates, { ...match, profile, previewValues }]),
    }));
  }

  /** SunSpec and FC43 both have a model; the first one stays. */
  private addProperties(newProperties: DeviceProperty[]): void {
    this.publishChanges(({ properties }) => ({
      properties: properties.concat(
        newProperties.filter(({ name }) => properties.every((other) => other.name !== name)),
      ),
    }));
  }

  private setProgress(step: RecognitionStep, stepProgress: number): void {
    this.publishChanges(({ progress }) => ({ progress: { ...progress, [step]: stepProgress } }));
  }

  private publishChanges(
    getChanges?: (state: RecognitionState) => Partial<RecognitionState>,
  ): void {
    if (!this.context.signal.aborted) {
      const { link } = this.reader;
      this.store.changeState((state) => ({
        ...state,
        ...getChanges?.(state),
        hasAnswered: link.hasAnswered(),
        hasFailedRequest: link.hasFailedRequest || link.hasLateResponse(),
      }));
    }
  }
}

function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return signal.aborted
    ? Promise.resolve()
    : new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** Finds the profiles that fit one slave, at the connection's current settings. It only reads. */
export class DeviceRecognizer implements ReadableStore<RecognitionState> {
  private readonly store: ThrottledStore<RecognitionState>;
  private readonly runner: ScanRunner<'noResponse'>;
  readonly getState: ReadableStore<RecognitionState>['getState'];
  readonly subscribe: ReadableStore<RecognitionState>['subscribe'];

  constructor(
    services: BusServices,
    private readonly library: DeviceLibrary,
  ) {
    this.store = new ThrottledStore(services.clock, INITIAL_STATE);
    this.runner = new ScanRunner(services);
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
    // On another adapter or at other settings, the slave ID can belong to another device.
    services.connection.on('deviceChange', () => this.clearResults());
    services.connection.on('configChange', () => this.clearResults());
  }

  /** Resolves at the end. The status stays idle if the bus is unavailable. */
  start(slaveId: number): Promise<void> {
    const { store } = this;
    this.clearResults(slaveId);
    return this.runner.runScan(
      async (context) => {
        const link = await this.runPass(context, slaveId, 'adaptive');
        const hasMatch = store.getState().candidates.length > 0;
        if (link.hasLateResponse() && !hasMatch && !context.signal.aborted) {
          await this.runPass(context, slaveId, 'full');
        }
      },
      (status) => store.resetState({ ...store.getState(), status }),
    );
  }

  /** Keeps the candidates so far. Resolves once the bus is free. */
  stop(): Promise<void> {
    return this.runner.stop();
  }

  /** Does nothing during a run. */
  clearResults(slaveId = this.getState().slaveId): void {
    if (this.getState().status !== 'running') {
      this.store.resetState({ ...INITIAL_STATE, slaveId });
    }
  }

  private async runPass(
    context: ScanContext,
    slaveId: number,
    timeoutMode: TimeoutMode,
  ): Promise<RecognitionLink> {
    this.store.resetState({ ...INITIAL_STATE, slaveId, status: 'running' });
    const stopRun = (): void => void this.runner.stop('noResponse');
    const link = new RecognitionLink(context, stopRun, timeoutMode);
    const reader = new RecognitionReader(link, slaveId);
    const unsubscribe = link.watchResponses();
    await new RecognitionRun(context, reader, this.library, this.store)
      .runSteps()
      .finally(unsubscribe);
    return link;
  }
}
