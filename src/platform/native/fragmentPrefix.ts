const PREFIX_LENGTH = 4;
const PREFIX_MARKER = 0x23;

/** A first fragment fills a notification, which holds 20 bytes at the smallest MTU. */
const MIN_FIRST_FRAGMENT_LENGTH = 20;

/**
 * ESP-IDF's ble_spp_server splits data longer than one notification, and starts each fragment with
 * 23 23, the fragment count and a 1-based index. Shorter data has no prefix and may itself start
 * with "##", so the returned function removes only a prefix that starts or continues a sequence.
 */
export function createFragmentPrefixRemover(): (notification: Uint8Array) => Uint8Array {
  let sequence = { count: 0, index: 0 };
  return (notification) => {
    if (notification[0] !== PREFIX_MARKER || notification[1] !== PREFIX_MARKER) return notification;
    const count = notification[2];
    const index = notification[3];
    const isStart = count >= 2 && index === 1 && notification.length >= MIN_FIRST_FRAGMENT_LENGTH;
    const isContinuation = count === sequence.count && index > sequence.index && index <= count;
    if (!isStart && !isContinuation) return notification;
    sequence = { count, index };
    return notification.subarray(PREFIX_LENGTH);
  };
}
