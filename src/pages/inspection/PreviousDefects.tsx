import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { addDays, type IsoDate } from '../../domain/dates';
import { listDefects } from '../../domain/inspection/findings';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { findLatestRecord } from '../../redux/selectors/records';

interface PreviousDefectsProps {
  vehicleId: string;
  date: IsoDate;
}

/** The NG items of the vehicle's previous inspection, so that "All OK" cannot hide them. */
export function PreviousDefects({ vehicleId, date }: PreviousDefectsProps): ReactElement | null {
  const { t } = useTranslation();
  const { language, formatDate, joinParts } = useFormatter();
  const previous = useAppSelector((state) =>
    findLatestRecord(
      state,
      'inspection',
      addDays(date, -1),
      ({ data }) => data.vehicleId === vehicleId,
    ),
  );
  const defects = listDefects(previous?.data.items ?? []);
  if (!previous || defects.length === 0) return null;

  return (
    <Banner
      tone="warning"
      title={t('inspection.previousDefects', { date: formatDate(previous.data.date, 'short') })}
      message={defects.map(({ label, note }) => joinParts(label[language], note)).join('\n')}
    />
  );
}
