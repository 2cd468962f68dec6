import { buildInspection } from '../../../dev/sampleData/recordBuilders';
import { toInstant } from '../dates';
import type { StoredRecord } from '../records/recordTypes';
import { includeUnsentVersion, listCompetingVersions, type Version } from './versions';

type Write = [mutationId: string, baseMutationId: string | null, updatedAt: number];

/** Takes writes in the order of arrival, and orders them as the server's response does. */
function buildVersions(...writes: Write[]): Version[] {
  return writes
    .map(([mutationId, baseMutationId, updatedAt], index) => ({
      mutationId,
      baseMutationId,
      updatedAt,
      receivedAt: toInstant(index * 1000),
      content: null,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

function listIds(versions: readonly Version[]) {
  return versions.map(({ mutationId }) => mutationId);
}

describe('listCompetingVersions', () => {
  it.each<[string, Write[], string[]]>([
    [
      'only the last of successive edits',
      [
        ['a1', null, 1],
        ['b1', 'a1', 2],
        ['a2', 'b1', 3],
      ],
      ['a2'],
    ],
    [
      'two independent creations',
      [
        ['a1', null, 1],
        ['b1', null, 2],
      ],
      ['b1', 'a1'],
    ],
    [
      'two edits of one version, without that version',
      [
        ['a1', null, 1],
        ['a2', 'a1', 2],
        ['b1', 'a1', 3],
      ],
      ['b1', 'a2'],
    ],
    [
      'an old edit that arrived after the other phone had edited twice',
      [
        ['a1', null, 1],
        ['a2', 'a1', 3],
        ['a3', 'a2', 4],
        ['b1', 'a1', 2],
      ],
      ['a3', 'b1'],
    ],
    [
      'only the last edit of the phone that lost',
      [
        ['a1', null, 1],
        ['a2', 'a1', 2],
        ['a3', 'a2', 3],
        ['b1', 'a1', 4],
      ],
      ['b1', 'a3'],
    ],
    [
      'the edits of three phones',
      [
        ['a1', null, 1],
        ['b1', null, 3],
        ['c1', null, 2],
      ],
      ['b1', 'c1', 'a1'],
    ],
    [
      'no version of a conflict that was settled before',
      [
        ['a1', null, 1],
        ['b1', null, 2],
        ['a2', 'b1', 3],
        ['a3', 'a2', 4],
        ['b2', 'a2', 5],
      ],
      ['b2', 'a3'],
    ],
  ])('returns %s', (_name, writes, expected) => {
    expect(listIds(listCompetingVersions(buildVersions(...writes)))).toEqual(expected);
  });
});

describe('includeUnsentVersion', () => {
  const versions = buildVersions(['a1', null, 1]);
  const record: StoredRecord = {
    ...buildInspection(),
    mutationId: 'a2',
    syncedMutationId: 'a1',
    updatedAt: 2,
    isPending: true,
    hasConflict: false,
    rejection: null,
  };

  it('puts a pending edit first', () => {
    expect(includeUnsentVersion(versions, record)).toMatchObject([
      { mutationId: 'a2', receivedAt: null },
      { mutationId: 'a1' },
    ]);
  });

  it('does not repeat a pending edit that the server has received', () => {
    expect(listIds(includeUnsentVersion(versions, { ...record, mutationId: 'a1' }))).toEqual([
      'a1',
    ]);
  });
});
