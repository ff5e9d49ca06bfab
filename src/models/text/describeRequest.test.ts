import type { ModbusRequest } from '../../modbus/pdu/request';
import { describeRequest, describeResponse } from './describeRequest';

const READ = { slaveId: 1, fc: 3, address: 100, quantity: 2, values: null } as const;
const WRITE = { slaveId: 1, address: 5, quantity: null };
const RESPONSE = { slaveId: 1, frame: new Uint8Array(), rttMs: 20 };

describe('describeRequest', () => {
  it.each<[string, ModbusRequest]>([
    ['Slave 1, read 2 holding registers at 100', READ],
    ['Slave 1, read 1 discrete input at 100', { ...READ, fc: 2, quantity: 1 }],
    ['Slave 1, write 1 coil at 5: ON', { ...WRITE, fc: 5, values: [1] }],
    ['Slave 1, write 2 holding registers at 5: 7, 8', { ...WRITE, fc: 16, values: [7, 8] }],
    ['Broadcast, write 1 holding register at 5: 7', { ...WRITE, slaveId: 0, fc: 6, values: [7] }],
    [
      'Slave 1, write 1 holding register at 5: 7, then read 2 holding registers at 100',
      { ...READ, fc: 23, writeAddress: 5, values: [7] },
    ],
    [
      'Slave 1, read device identification',
      { slaveId: 1, fc: 43, readDeviceIdCode: 1, objectId: 0 },
    ],
    [
      'Slave 1, function 0x42 with 0 data bytes',
      { slaveId: 1, fc: 'custom', functionCode: 0x42, data: [] },
    ],
  ])('returns "%s"', (expectedText, request) => {
    expect(describeRequest(request, 'zeroBased')).toBe(expectedText);
  });

  it.each([
    ['float32', [16384, 0], '2 holding registers at 5: 2 as float32'],
    ['int16', [65531], '1 holding register at 5: -5 as int16'],
    ['uint16', [65531], '1 holding register at 5: 65531'],
  ] as const)('lists written values as %s', (dataType, values, expectedText) => {
    const request: ModbusRequest = { ...WRITE, fc: 16, values: [...values] };
    expect(describeRequest(request, 'zeroBased', { dataType, wordOrder: 'AB_CD' })).toBe(
      `Slave 1, write ${expectedText}`,
    );
  });

  it('formats the address in the given notation', () => {
    expect(describeRequest(READ, 'modicon')).toBe('Slave 1, read 2 holding registers at 40101');
  });
});

describe('describeResponse', () => {
  it.each<[string, ModbusRequest, number[]]>([
    ['Slave 1, values 253, 601', READ, [253, 601]],
    ['Slave 1, value OFF', { ...READ, fc: 1, quantity: 1 }, [0]],
    [
      'Slave 1, values 1, 2, 3, 4, 5, 6, 7, 8 and 2 more',
      { ...READ, quantity: 10 },
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
    ],
    ['Slave 1, write confirmed', { ...WRITE, fc: 6, values: [7] }, []],
  ])('returns "%s"', (expectedText, request, data) => {
    expect(describeResponse(request, { ...RESPONSE, status: 'ok', data })).toBe(expectedText);
  });

  it('describes an exception response', () => {
    expect(describeResponse(READ, { ...RESPONSE, status: 'exception', exceptionCode: 2 })).toBe(
      'Slave 1, Exception 02, illegal data address',
    );
  });
});
