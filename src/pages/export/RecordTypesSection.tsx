import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DATED_RECORD_TYPES } from '../../domain/records/recordTypes';
import { CheckboxListField } from './CheckboxListField';
import { formatRecordCount } from './formatRecordCount';

export function RecordTypesSection({ recordCount }: { recordCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <CheckboxListField
      name="types"
      title={t('exportRecords.sections.types')}
      detail={formatRecordCount(t, recordCount)}
      options={DATED_RECORD_TYPES.map((type) => ({
        value: type,
        label: t(`common.recordTypes.${type}`),
      }))}
      minOptionWidth={130}
      listedState="checked"
    />
  );
}
