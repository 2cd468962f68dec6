import { MINUTE_MS } from '../../src/domain/dates';
import { DriverClient, type ApiTarget, type Credentials } from './DriverClient';
import { TEST_NOW, type SampleRecord } from './recordBuilders';

/**
 * Writes each version from a session of its own, as phones that were offline do, so the last one
 * wins with a conflict. Null deletes the record. The writes are five minutes apart, before `TEST_NOW`.
 */
export async function putConflict(
  target: ApiTarget,
  credentials: Credentials,
  versions: readonly [SampleRecord, ...(SampleRecord | null)[]],
): Promise<void> {
  const [{ type, id }] = versions;
  for (const [index, version] of versions.entries()) {
    const phone = await DriverClient.signIn(target, credentials);
    const updatedAt = TEST_NOW - (versions.length - index) * 5 * MINUTE_MS;
    const params = { updatedAt, mutationId: crypto.randomUUID() };
    await (version
      ? phone.putRecords([{ ...version, id }], updatedAt)
      : phone.http.delete(`/records/${type}/${id}`, { params }));
  }
}
