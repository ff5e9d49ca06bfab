export interface DeviceIdObject {
  id: number;
  /** ASCII for the standard objects; a vendor's own can be binary. */
  bytes: Uint8Array;
}

interface DeviceIdResponse {
  objects: DeviceIdObject[];
  /** The object with which to continue; null in the last response. */
  nextObjectId: number | null;
}

const MORE_FOLLOWS = 0xff;
/** After the MEI type, the ID code and the conformity level. */
const MORE_FOLLOWS_INDEX = 3;

/** Parses the data of a successful FC43 result (section 6.21). */
export function parseDeviceIdData(data: readonly number[]): DeviceIdResponse {
  const [moreFollows, nextObjectId, objectCount, ...objectBytes] = data.slice(MORE_FOLLOWS_INDEX);
  const objects = Array.from({ length: objectCount }, () => {
    const [id, length] = objectBytes.splice(0, 2);
    return { id, bytes: Uint8Array.from(objectBytes.splice(0, length)) };
  });
  return { objects, nextObjectId: moreFollows === MORE_FOLLOWS ? nextObjectId : null };
}
