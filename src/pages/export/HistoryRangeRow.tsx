import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { getMonth } from '../../domain/dates';
import type { DateRange } from '../../domain/export/dateRange';
import { getFullSelection } from '../../domain/export/ExportContent';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectExportRecordCount } from '../../redux/selectors/exportContent';
import { formatRecordCount } from './formatRecordCount';

export function HistoryRangeRow({
  range,
  isShared,
}: {
  range: DateRange;
  isShared: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, joinParts } = useFormatter();
  const recordCount = useAppSelector((state) =>
    selectExportRecordCount(state, getFullSelection(range)),
  );
  const [from, to] = [formatMonth(getMonth(range.from)), formatMonth(getMonth(range.to))];
  return (
    <ListRow
      icon={isShared ? TickCircle : Calendar}
      tone={isShared ? 'success' : 'accent'}
      title={from === to ? from : t('exportRecords.period', { from, to })}
      subtitle={joinParts(
        formatRecordCount(t, recordCount),
        t(`exportRecords.history.statuses.${isShared ? 'shared' : 'waiting'}`),
      )}
    />
  );
}
