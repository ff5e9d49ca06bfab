import { createProfile, type Profile } from '../../src/models/schema/profile';
import { createRegister } from '../../src/models/schema/register';
import { SENSOR_BUS_SLAVE_IDS } from '../simulator/devices/sensor';

/** Returns the temperature and humidity of each sensor of the simulated sensor bus. */
export function createSensorBusProfile(): Profile {
  const registers = SENSOR_BUS_SLAVE_IDS.flatMap((slaveId) => {
    const fields = { slaveId, fc: 4, dataType: 'int16', scale: 0.1 } as const;
    return [
      createRegister({
        ...fields,
        id: `temperature${slaveId}`,
        label: 'Temperature',
        address: 1,
        unit: '°C',
      }),
      createRegister({
        ...fields,
        id: `humidity${slaveId}`,
        label: 'Humidity',
        address: 2,
        unit: '%',
      }),
    ];
  });
  return createProfile({ id: 'sample-sensor-bus', name: 'Sensor bus', createdAt: 0, registers });
}
