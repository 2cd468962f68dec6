import type { Accident } from '../records/recordTypes';
import type { ExportContent } from './ExportContent';

/**
 * The HTML of a PDF holds its photos as base64, about 0.5 MB each, and the web view decodes each
 * into about 8 MB. This limit keeps one PDF within the memory of an inexpensive phone.
 */
const MAX_PHOTOS_PER_PDF = 15;

export function listPhotoUrls({ records }: ExportContent): string[] {
  return records.accident.flatMap(({ photoUrls }) => photoUrls);
}

function groupAccidents(accidents: readonly Accident[]): Accident[][] {
  let group: Accident[] = [];
  let photoCount = 0;
  const groups = [group];
  for (const accident of accidents) {
    photoCount += accident.photoUrls.length;
    if (photoCount > MAX_PHOTOS_PER_PDF) {
      group = [];
      groups.push(group);
      photoCount = accident.photoUrls.length;
    }
    group.push(accident);
  }
  return groups;
}

/** The content of each PDF. Parts after the first hold the accidents whose photos did not fit. */
export function splitIntoPdfParts(content: ExportContent): ExportContent[] {
  return groupAccidents(content.records.accident).map((accident, index) => ({
    ...content,
    types: index === 0 ? content.types : ['accident'],
    records: { ...content.records, accident },
  }));
}
