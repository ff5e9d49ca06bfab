import { openFakeLink } from '../../../dev/fakes/connectFakeBus';
import {
  createFakePlatform,
  type FakePlatformOptions,
} from '../../../dev/fakes/createFakePlatform';
import type { Profile } from '../../../src/models/schema/profile';
import { createServices } from '../../../src/services/createServices';

/** Returns all the app's services, connected to the simulated bus, with profile as the only saved one. */
export async function connectServices(profile: Profile, options: FakePlatformOptions) {
  const platform = createFakePlatform(options);
  const services = createServices(platform);
  services.savedData.profiles.setState([profile]);
  await openFakeLink(platform, services.connection);
  return { ...services, platform };
}
