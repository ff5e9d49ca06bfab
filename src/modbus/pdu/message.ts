/** What a frame carries, in either framing. */
export interface Message {
  slaveId: number;
  /** The function code and its data. */
  pdu: Uint8Array;
  /** True if a 00 followed a frame of unknown structure, and the checksum is also valid with it. */
  isLengthAmbiguous?: boolean;
}
