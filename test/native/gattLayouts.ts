export const NUS_SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
export const NUS_RX = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
export const NUS_TX = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

export function getFullUuid(uuid) {
  return uuid.replace(/^\w{4}$/, '0000$&-0000-1000-8000-00805f9b34fb');
}

/** Each value lists properties, separated by spaces: write, writeNoResponse, notify, indicate. */
export function createService(serviceUuid, propertiesByUuid) {
  return Object.entries(propertiesByUuid).map(([uuid, propertyList]) => {
    const properties = propertyList.split(' ');
    return {
      serviceUUID: getFullUuid(serviceUuid),
      uuid: getFullUuid(uuid),
      isWritableWithResponse: properties.includes('write'),
      isWritableWithoutResponse: properties.includes('writeNoResponse'),
      isNotifiable: properties.includes('notify'),
      isIndicatable: properties.includes('indicate'),
    };
  });
}

export const NUS_LAYOUT = createService(NUS_SERVICE, {
  [NUS_RX]: 'write writeNoResponse',
  [NUS_TX]: 'notify',
});

export const HEART_RATE_LAYOUT = createService('180d', { '2a37': 'notify', '2a39': 'write' });
