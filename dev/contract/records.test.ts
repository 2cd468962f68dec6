import recordCases from '../../server/rules/record-cases.json';
import { buildRouteTemplate, buildVehicle } from '../sampleData/recordBuilders';
import { describeContract, expectError } from './describeContract';

const VEHICLE = buildVehicle();
const VEHICLE_PATH = `/records/vehicle/${VEHICLE.id}`;

function buildWrite(name, updatedAt, base) {
  return {
    updatedAt,
    mutationId: crypto.randomUUID(),
    baseMutationId: base?.mutationId ?? null,
    data: { ...VEHICLE.data, name },
  };
}

async function putWrites({ http }, ...writes) {
  for (const write of writes) {
    expect((await http.put(VEHICLE_PATH, write)).status).toBe(200);
  }
}

async function pullVehicleRow(driver) {
  return (await driver.pullRows())[0];
}

describeContract(({ signUp, signIn }) => {
  describe('PUT /records/{type}/{id}', () => {
    function putCase({ http }, { type, id, data }) {
      return http.put(`/records/${type}/${id}`, { ...buildWrite('', 1), data });
    }

    it.each(recordCases.filter(({ expected }) => expected.derived))(
      'stores the case "$name"',
      async (recordCase) => {
        const driver = await signUp();

        await putCase(driver, recordCase);

        expect(await driver.pullRows()).toMatchObject([{ data: recordCase.expected.derived }]);
      },
    );

    it.each(recordCases.filter(({ expected }) => expected.field))(
      'rejects the case "$name"',
      async (recordCase) => {
        const driver = await signUp();

        const response = await putCase(driver, recordCase);

        expectError(response, 422, 'validation_failed', recordCase.expected.field);
        expect(await driver.pullRows()).toEqual([]);
      },
    );

    it('acknowledges the mutation', async () => {
      const { http } = await signUp();
      const write = buildWrite('first', 1);

      expect((await http.put(VEHICLE_PATH, write)).data).toEqual({ mutationId: write.mutationId });
    });

    it('keeps a field that it does not know', async () => {
      const driver = await signUp();

      await putWrites(driver, { ...buildWrite('', 1), data: { ...VEHICLE.data, color: 'white' } });

      expect((await pullVehicleRow(driver)).data.color).toBe('white');
    });

    it('gives the row a new version but keeps its data when an older write arrives', async () => {
      const driver = await signUp();

      await putWrites(driver, buildWrite('newer', 2), buildWrite('older', 1));

      expect(await pullVehicleRow(driver)).toMatchObject({ version: 2, data: { name: 'newer' } });
    });

    it('breaks a tie in updatedAt by the greater mutationId', async () => {
      const driver = await signUp();
      const writes = [buildWrite('first', 1), buildWrite('second', 1)];

      await putWrites(driver, ...writes);

      const mutationIds = writes.map(({ mutationId }) => mutationId).sort();
      expect((await pullVehicleRow(driver)).mutationId).toBe(mutationIds[1]);
    });

    it("does not touch another user's record of the same id", async () => {
      const [driver, otherDriver] = [await signUp(), await signUp()];
      await putWrites(driver, buildWrite('mine', 1));

      await putWrites(otherDriver, buildWrite('theirs', 2));

      expect(await driver.pullRows()).toMatchObject([{ data: { name: 'mine' } }]);
    });

    it('rejects a write without mutationId', async () => {
      const driver = await signUp();

      const response = await driver.http.put(VEHICLE_PATH, { updatedAt: 1, data: VEHICLE.data });

      expect(response).toMatchObject({ status: 400, data: { code: 'invalid_request' } });
      expect(await driver.pullRows()).toEqual([]);
    });

    it('rejects a body over 64 KB', async () => {
      const driver = await signUp();

      const response = await driver.http.put(VEHICLE_PATH, buildWrite('a'.repeat(66_000), 1));

      expectError(response, 413, 'payload_too_large');
      expect(await driver.pullRows()).toEqual([]);
    });

    it('rejects an unknown type', async () => {
      const { http } = await signUp();

      const response = await http.put(`/records/trailer/${VEHICLE.id}`, buildWrite('first', 1));

      expectError(response, 404, 'not_found');
    });
  });

  describe('hasConflict', () => {
    async function arrangeTwoSessions() {
      const driver = await signUp();
      const base = buildWrite('base', 1);
      const edit = buildWrite('edit', 2, base);
      await putWrites(driver, base, edit);
      return { driver, otherSession: await signIn(driver), base, edit };
    }

    it('is set when two sessions edit the same base', async () => {
      const { driver, otherSession, base } = await arrangeTwoSessions();

      await putWrites(otherSession, buildWrite('other', 3, base));

      expect((await pullVehicleRow(driver)).hasConflict).toBe(true);
    });

    it('is not set when one session edits the same base twice', async () => {
      const { driver, base } = await arrangeTwoSessions();

      await putWrites(driver, buildWrite('again', 3, base));

      expect((await pullVehicleRow(driver)).hasConflict).toBe(false);
    });

    it('is not set by a retry', async () => {
      const { driver, otherSession, edit } = await arrangeTwoSessions();

      await putWrites(otherSession, buildWrite('other', 3, edit));
      await putWrites(driver, edit);

      expect((await pullVehicleRow(driver)).hasConflict).toBe(false);
    });

    it('is cleared by a write that is based on the current row', async () => {
      const { driver, otherSession, base } = await arrangeTwoSessions();
      const conflictingWrite = buildWrite('other', 3, base);
      await putWrites(otherSession, conflictingWrite);

      await putWrites(driver, buildWrite('resolved', 4, conflictingWrite));

      expect((await pullVehicleRow(driver)).hasConflict).toBe(false);
    });
  });

  describe('DELETE /records/{type}/{id}', () => {
    function deleteVehicle({ http }, updatedAt) {
      return http.delete(VEHICLE_PATH, { params: { updatedAt, mutationId: crypto.randomUUID() } });
    }

    it('leaves a tombstone', async () => {
      const driver = await signUp();
      await putWrites(driver, buildWrite('first', 1));

      const { mutationId } = (await deleteVehicle(driver, 2)).data;

      expect(await pullVehicleRow(driver)).toMatchObject({ mutationId, data: null });
    });

    it('loses to a newer write', async () => {
      const driver = await signUp();
      await putWrites(driver, buildWrite('newer', 2));

      await deleteVehicle(driver, 1);

      expect((await pullVehicleRow(driver)).data.name).toBe('newer');
    });
  });

  describe('GET /records/{type}/{id}/revisions', () => {
    it('lists each mutation once, newest first', async () => {
      const driver = await signUp();
      const older = buildWrite('older', 1);
      const newer = buildWrite('newer', 2, older);
      await putWrites(driver, newer, older, newer);

      const { revisions } = (await driver.http.get(`${VEHICLE_PATH}/revisions`)).data;

      expect(revisions).toMatchObject(
        [newer, older].map((write) => ({ ...write, receivedAt: expect.any(String) })),
      );
    });

    it("does not list another user's revisions", async () => {
      await putWrites(await signUp(), buildWrite('theirs', 1));
      const { http } = await signUp();

      expect((await http.get(`${VEHICLE_PATH}/revisions`)).data).toEqual({ revisions: [] });
    });
  });

  describe('GET /sync', () => {
    const pullPage = async ({ http }, since) =>
      (await http.get('/sync', { params: { since } })).data;

    it('returns an empty page for a new account', async () => {
      expect(await pullPage(await signUp())).toEqual({
        records: [],
        cursor: null,
        hasMore: false,
        serverTime: expect.any(String),
      });
    });

    it('returns only the records that changed after the cursor', async () => {
      const driver = await signUp();
      await driver.putRecords([buildRouteTemplate()]);
      const { cursor } = await pullPage(driver);
      const write = buildWrite('first', 1);
      await putWrites(driver, write);

      expect((await pullPage(driver, cursor)).records).toEqual([
        {
          type: 'vehicle',
          id: VEHICLE.id,
          version: 2,
          updatedAt: 1,
          mutationId: write.mutationId,
          hasConflict: false,
          data: expect.objectContaining(write.data),
        },
      ]);
    });

    it('returns the cursor unchanged with an empty page', async () => {
      const driver = await signUp();
      await driver.putRecords([VEHICLE]);
      const { cursor } = await pullPage(driver);

      expect(await pullPage(driver, cursor)).toMatchObject({ records: [], cursor, hasMore: false });
    });

    it('splits 501 records into pages of 500 and 1', async () => {
      const driver = await signUp();
      await driver.putRecords(Array.from({ length: 501 }, () => buildRouteTemplate()));

      const firstPage = await pullPage(driver);
      const secondPage = await pullPage(driver, firstPage.cursor);

      expect([firstPage.records.length, firstPage.hasMore]).toEqual([500, true]);
      expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
    });

    it('rejects a cursor whose revision has another token', async () => {
      const driver = await signUp();
      await driver.putRecords([VEHICLE]);

      const response = await driver.http.get(`/sync?since=1.1.${crypto.randomUUID()}`);

      expectError(response, 409, 'cursor_invalid');
    });
  });
});
