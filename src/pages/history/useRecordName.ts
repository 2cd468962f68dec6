import { useTranslation } from 'react-i18next';

import type { RecordContent, RecordType } from '../../domain/records/recordTypes';
import { useFormatter } from '../../i18n/useFormatter';
import { getRecordTitle } from '../records/describeRecord';
import { useRecordContext } from '../records/useRecordContext';

/** Names a record in one line. A deleted one, whose content is not at hand, has only its type. */
export function useRecordName(type: RecordType, content: RecordContent | null | undefined): string {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const { date, vehicleName } = useRecordContext(content);
  if (!content) return t(`common.recordTypes.${type}`);
  return joinParts(
    getRecordTitle(t, content),
    'name' in content.data && content.data.name,
    date,
    vehicleName,
  );
}
