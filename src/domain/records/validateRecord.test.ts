import recordCases from '../../../server/rules/record-cases.json';
import { fillDerivedFields } from './derivedFields';
import { validateRecord } from './validateRecord';

// The server's tests read the same cases, which keeps the two copies of the rules equal.

it.each(recordCases.filter(({ expected }) => expected.derived))(
  'accepts: $name',
  ({ type, id, data, expected }) => {
    expect(fillDerivedFields(type, validateRecord(type, id, data))).toMatchObject(expected.derived);
  },
);

it.each(recordCases.filter(({ expected }) => !expected.derived))(
  'rejects: $name',
  ({ type, id, data, expected }) => {
    expect(() => validateRecord(type, id, data)).toThrow(
      expect.objectContaining({ field: expected.field }),
    );
  },
);
