import { DriverClient, type ApiTarget, type Profile } from './DriverClient';
import { buildVehicle, type SampleRecord } from './recordBuilders';

export interface TestDriverOptions {
  /** The account's records. The default is one vehicle; `[]` is a new account. */
  records?: readonly SampleRecord[];
  /** The default display name is "Test Driver". */
  profile?: Partial<Profile>;
}

export async function createTestDriver(
  target: ApiTarget,
  { records = [buildVehicle()], profile }: TestDriverOptions = {},
): Promise<DriverClient> {
  const driver = await DriverClient.signUp(target);
  await driver.updateProfile({ displayName: 'Test Driver', ...profile });
  await driver.putRecords(records);
  return driver;
}
