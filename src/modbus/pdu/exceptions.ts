/** Set in the function code of an exception response. */
export const EXCEPTION_FLAG = 0x80;

export const ILLEGAL_FUNCTION = 0x01;
export const ILLEGAL_DATA_ADDRESS = 0x02;
export const ILLEGAL_DATA_VALUE = 0x03;
const ACKNOWLEDGE = 0x05;
const DEVICE_BUSY = 0x06;
const GATEWAY_PATH_UNAVAILABLE = 0x0a;
const GATEWAY_TARGET_FAILED = 0x0b;

/** The slave rejects the same request every time. */
export const ILLEGAL_REQUEST_CODES = [ILLEGAL_FUNCTION, ILLEGAL_DATA_ADDRESS, ILLEGAL_DATA_VALUE];
/** The slave may accept the same request later. */
export const BUSY_EXCEPTION_CODES = [ACKNOWLEDGE, DEVICE_BUSY];
/** A gateway sends these for a slave that it cannot reach. */
export const GATEWAY_EXCEPTION_CODES = [GATEWAY_PATH_UNAVAILABLE, GATEWAY_TARGET_FAILED];
/** The slave may have executed the request, or may still do so. */
export const INCONCLUSIVE_EXCEPTION_CODES = [ACKNOWLEDGE, GATEWAY_TARGET_FAILED];
/** These do not depend on the address or the quantity. */
export const TRANSIENT_EXCEPTION_CODES = [...BUSY_EXCEPTION_CODES, ...GATEWAY_EXCEPTION_CODES];
