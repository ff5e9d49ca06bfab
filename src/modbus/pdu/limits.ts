// Section numbers refer to the Modbus Application Protocol Specification V1.1b3.

/** Section 4.1. */
export const MAX_PDU_LENGTH = 253;
export const MAX_CUSTOM_DATA_LENGTH = MAX_PDU_LENGTH - 1;

/** Section 4.4. */
export const MAX_ADDRESS = 0xffff;
export const ADDRESS_COUNT = MAX_ADDRESS + 1;
export const MAX_REGISTER_VALUE = 0xffff;

/** Sections 6.1 and 6.2. */
export const MAX_READ_BIT_COUNT = 2000;
/** Sections 6.3, 6.4 and 6.17. */
export const MAX_READ_REGISTER_COUNT = 125;
/** Section 6.11. */
export const MAX_WRITE_BIT_COUNT = 1968;
/** Section 6.12. */
export const MAX_WRITE_REGISTER_COUNT = 123;
/** Section 6.17. */
export const MAX_READ_WRITE_REGISTER_COUNT = 121;

export const BROADCAST_SLAVE_ID = 0;
export const MIN_SLAVE_ID = 1;
export const MAX_SLAVE_ID = 247;
/** IDs above MAX_SLAVE_ID are reserved; some vendors use one as an address that any slave answers. */
export const MAX_RESERVED_SLAVE_ID = 255;
