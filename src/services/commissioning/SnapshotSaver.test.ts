import { createDriveProfile } from '../../../dev/samples/driveProfile';
import { createDrive } from '../../../dev/simulator/devices/drive';
import {
  connectCommissioning,
  interruptAtRequest,
  INTERRUPTIONS,
} from '../../../test/helpers/services/commissioning';

it.each(Object.entries(INTERRUPTIONS))(
  'saves no partial snapshot after %s',
  async (_, interrupt) => {
    const services = await connectCommissioning(createDriveProfile(), [createDrive(3)]);
    interruptAtRequest(services, 5, interrupt);

    const result = await services.runTask(
      services.snapshotSaver.saveSnapshot(services.profile, 3, 'Pump'),
    );

    expect(result).toMatchObject({ cause: 'stopped' });
    expect(services.savedData.snapshots.getState()).toEqual([]);
  },
);
