import { mixed, number, object, string, type InferType } from 'yup';

import { fillDerivedFields } from '../../src/domain/records/derivedFields';
import { isRecordType, type RecordType } from '../../src/domain/records/recordTypes';
import { InvalidRecordError, validateRecord } from '../../src/domain/records/validateRecord';
import {
  getTimestamp,
  type FakeState,
  type RecordRow,
  type Revision,
  type Session,
} from './FakeState';
import { HttpError } from './HttpError';
import { readJsonBody, validateInput, type FakeResponse, type Routes } from './router';
import { requireSession } from './sessions';
import { notifyChange } from './sockets';

const mutationSchema = object({
  updatedAt: number().integer().min(0).required(),
  mutationId: string().uuid().required(),
  baseMutationId: string().nullable().default(null),
});
const putSchema = mutationSchema.shape({ data: mixed().required() });

type Write = InferType<typeof mutationSchema> & Pick<Revision, 'type' | 'id' | 'data'>;

function parseRecordType(text = ''): RecordType {
  if (!isRecordType(text)) {
    throw new HttpError('not_found', `${text} is not a record type`);
  }
  return text;
}

function parseRecordData(type: RecordType, id: string, data: unknown): object {
  try {
    return fillDerivedFields(type, validateRecord(type, id, data));
  } catch (error) {
    if (error instanceof InvalidRecordError) {
      throw new HttpError('validation_failed', error.message, error.field);
    }
    throw error;
  }
}

function isNewer(revision: Revision, other: Revision): boolean {
  return revision.updatedAt === other.updatedAt
    ? revision.mutationId > other.mutationId
    : revision.updatedAt > other.updatedAt;
}

function listRevisions({ account }: Session, type: RecordType, id: string): Revision[] {
  return account.revisions.filter((revision) => revision.type === type && revision.id === id);
}

function resolveWrite(
  session: Session,
  row: RecordRow | undefined,
  revision: Revision,
): Omit<RecordRow, 'version'> {
  const winningFields = { winner: revision, sessionToken: session.token };
  if (!row) {
    return { ...winningFields, hasConflict: false };
  }
  const isRetry = listRevisions(session, revision.type, revision.id).some(
    ({ mutationId }) => mutationId === revision.mutationId,
  );
  const isBasedOnRow = revision.baseMutationId === row.winner.mutationId;
  const hasConflict =
    row.hasConflict || (!isRetry && !isBasedOnRow && row.sessionToken !== session.token);
  return isNewer(revision, row.winner)
    ? { ...winningFields, hasConflict: hasConflict && !isBasedOnRow }
    : { ...row, hasConflict };
}

function writeRecord(state: FakeState, session: Session, write: Write): FakeResponse {
  const { account } = session;
  const key = `${write.type}/${write.id}`;
  const revision = { ...write, receivedAt: getTimestamp(state), cursorToken: crypto.randomUUID() };
  const row = resolveWrite(session, account.records.get(key), revision);
  account.revisions.push(revision);
  account.records.set(key, { ...row, version: account.revisions.length });
  notifyChange(state, account);
  return { status: 200, body: { mutationId: write.mutationId } };
}

export const recordRoutes: Routes = {
  'PUT /records/{type}/{id}': (state, request, [typeName, id = '']) => {
    const session = requireSession(state, request);
    const type = parseRecordType(typeName);
    const body = readJsonBody(request, putSchema, 'invalid_request');
    const data = parseRecordData(type, id, body.data);
    return writeRecord(state, session, { ...body, type, id, data });
  },

  'DELETE /records/{type}/{id}': (state, request, [typeName, id = '']) => {
    const session = requireSession(state, request);
    const type = parseRecordType(typeName);
    const mutation = validateInput(
      mutationSchema,
      Object.fromEntries(request.query),
      'invalid_request',
    );
    return writeRecord(state, session, { ...mutation, type, id, data: null });
  },

  'GET /records/{type}/{id}/revisions': (state, request, [typeName, id = '']) => {
    const revisions = listRevisions(requireSession(state, request), parseRecordType(typeName), id)
      .filter(
        ({ mutationId }, index, all) =>
          all.findIndex((revision) => revision.mutationId === mutationId) === index,
      )
      .sort((first, second) => (isNewer(first, second) ? -1 : 1))
      .map(({ mutationId, baseMutationId, updatedAt, receivedAt, data }) => ({
        mutationId,
        baseMutationId,
        updatedAt,
        receivedAt,
        data,
      }));
    return { status: 200, body: { revisions } };
  },
};
