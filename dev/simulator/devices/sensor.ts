import { DEFAULT_SERIAL_CONFIG, type SerialConfig } from '../../../src/models/schema/serialConfig';
import { SimulatedSlave } from '../SimulatedSlave';
import { computeWave } from './signals';

export const SENSOR_BUS_SLAVE_IDS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Temperature in 0.1 °C and relative humidity in 0.1 %. */
function getMeasurements(timeMs: number): number[] {
  return [computeWave(timeMs, 253, 4, 120_000), computeWave(timeMs, 482, 25, 90_000)];
}

/** Returns a sensor with its measurements in holding registers 0 and 1, and the map of an XY-MD02. */
export function createSensor(id: number, serialConfig: SerialConfig | null): SimulatedSlave {
  const sensor = new SimulatedSlave(id, { serialConfig });
  sensor.holdingRegisters.addReadOnly(0, getMeasurements);
  // The input registers mirror the holding registers, so pinning a value there pins both.
  sensor.inputRegisters.addReadOnly(
    1,
    (timeMs) => sensor.holdingRegisters.getValues(0, 2, timeMs) ?? [],
  );
  // Slave ID and baud rate, which apply after a power cycle, and two offsets, which have no effect.
  const initialConfig = serialConfig ?? DEFAULT_SERIAL_CONFIG;
  sensor.holdingRegisters.addWritable(0x0101, [id, initialConfig.baudRate, 0, 0]);
  sensor.getStoredLink = () => {
    const [storedId, baudRate] = sensor.holdingRegisters.getValues(0x0101, 2) ?? [];
    return {
      id: storedId,
      serialConfig:
        baudRate === initialConfig.baudRate ? serialConfig : { ...initialConfig, baudRate },
    };
  };
  return sensor;
}

/** Returns a sensor at 9600 8N1 for each of SENSOR_BUS_SLAVE_IDS, each with measurements of its own. */
export function createSensorBus(): SimulatedSlave[] {
  return SENSOR_BUS_SLAVE_IDS.map((id) => {
    const sensor = createSensor(id, DEFAULT_SERIAL_CONFIG);
    sensor.holdingRegisters.addReadOnly(0, (timeMs) => {
      const [temperature, humidity] = getMeasurements(timeMs + 7000 * id);
      return [temperature - 6 * id, humidity + 11 * id];
    });
    return sensor;
  });
}
