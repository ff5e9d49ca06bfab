/** Set in the function code of an exception response. */
export const EXCEPTION_FLAG = 0x80;

export const ILLEGAL_FUNCTION = 0x01;
export const ILLEGAL_DATA_ADDRESS = 0x02;
export const ILLEGAL_DATA_VALUE = 0x03;
