import type { RegisterScanTarget } from '../../../models/discovery/registerScan';
import { SingleReadCheck, type ReadWords } from '../../bus/SingleReadCheck';
import { detectAddressUnit, type AddressUnit } from './detectAddressUnit';
import type { ScanReadOutcome } from './ScanLink';

/** After this many failed checks of the address unit, the slave is taken to reject their reads. */
const MAX_UNIT_FAILURE_COUNT = 3;

const CHECK_OUTCOMES = {
  illegalRequest: 'rejected',
  suspectedUnmapped: 'possiblyRejected',
  failed: 'failed',
  cancelled: 'failed',
} as const;

export type ReadBlock = (address: number, quantity: number) => Promise<ScanReadOutcome>;

function createWordReader(readBlock: ReadBlock): ReadWords {
  return async ({ address, quantity }) => {
    const outcome = await readBlock(address, quantity);
    return outcome.name === 'values' ? outcome.values : CHECK_OUTCOMES[outcome.name];
  };
}

/** Detects whether a table's one-register reads return real values, and whether it counts addresses in bytes. */
export class QuirkDetector {
  readonly singleReadCheck = new SingleReadCheck();
  /** null until a block has had words that show it. */
  addressUnit: AddressUnit | null = null;
  private unitFailureCount = 0;

  constructor(
    private readonly fc: RegisterScanTarget['fc'],
    private readonly onByteAddressing: () => void,
  ) {}

  /** Resolves to false if a fault has prevented the check, so that the next pass must repeat the block. */
  async checkBlock(
    address: number,
    values: number[],
    readBlock: ReadBlock,
    signal: AbortSignal,
  ): Promise<boolean> {
    const range = { fc: this.fc, address, quantity: values.length };
    const readWords = createWordReader(readBlock);
    await this.singleReadCheck.addRead(range, values, readWords);
    if (this.addressUnit !== null) {
      return true;
    }
    const unit = await detectAddressUnit(range, values, readWords);
    if (unit === 'failed' && (signal.aborted || ++this.unitFailureCount < MAX_UNIT_FAILURE_COUNT)) {
      return false;
    }
    this.addressUnit = unit === 'failed' ? 'register' : unit;
    if (unit === 'byte') {
      this.onByteAddressing();
    }
    return true;
  }

  /**
   * If a one-register read is all that has answered, it is compared with the pair around it or, if the
   * slave rejects that pair, with the pair's other register.
   */
  async verifyOnlySingleRead(readBlock: ReadBlock): Promise<void> {
    const address = this.singleReadCheck.findUnverifiedAddress();
    if (address === undefined) {
      return;
    }
    const readWords = createWordReader(readBlock);
    const otherAddress = address % 2 === 0 ? address + 1 : address - 1;
    let range = { fc: this.fc, address: Math.min(address, otherAddress), quantity: 2 };
    let words = await readWords(range);
    if (words === 'rejected' || words === 'possiblyRejected') {
      range = { ...range, address: otherAddress, quantity: 1 };
      words = await readWords(range);
    }
    if (Array.isArray(words)) {
      await this.singleReadCheck.addRead(range, words, readWords);
    }
  }
}
