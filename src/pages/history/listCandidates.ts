import { listCompetingVersions, type Version } from '../../domain/history/versions';
import type { ContentComparer } from '../../i18n/recordFields/createContentComparer';

/** A version that the driver can keep. The letter names it on the screen. */
export interface Candidate extends Version {
  letter: string;
}

const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** The competing versions, the current one first, less those that repeat an earlier one. */
export function listCandidates(
  versions: readonly Version[],
  compareContent: ContentComparer,
): Candidate[] {
  const isSame = (first: Version, second: Version): boolean =>
    compareContent(first.content, second.content).differences.length === 0;
  return listCompetingVersions(versions)
    .filter((version, index, all) => all.findIndex((other) => isSame(other, version)) === index)
    .map((version, index) => ({
      ...version,
      letter: String.fromCharCode(FIRST_LETTER_CODE + index),
    }));
}
