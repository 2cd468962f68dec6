import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getFirstDateOfMonth, getMonth, type IsoDate, type IsoMonth } from '../../domain/dates';
import { getNetIncome } from '../../domain/summary/totals';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordsInMonth } from '../../redux/selectors/records';
import { selectAllVehicles, selectCurrentVehicle } from '../../redux/selectors/vehicles';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { RECORD_ICONS } from '../recordForm/recordAppearance';

interface DailyRowsProps {
  month: IsoMonth;
  today: IsoDate;
}

export function DailyRows({ month, today }: DailyRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatYen, joinParts } = useFormatter();
  const { navigate } = useRootNavigation();
  const reports = useAppSelector((state) => selectRecordsInMonth(state, 'work_report', month));
  const vehicles = useAppSelector(selectAllVehicles);
  const currentVehicle = useAppSelector(selectCurrentVehicle);
  const hasSeveralVehicles = new Set(reports.map(({ data }) => data.vehicleId)).size > 1;

  function addReport(): void {
    const date = month === getMonth(today) ? today : getFirstDateOfMonth(month);
    if (currentVehicle) navigate('WorkReport', { vehicleId: currentVehicle.id, date });
    else navigate('VehicleSetup');
  }

  if (reports.length === 0) {
    return (
      <Banner
        tone="accent"
        icon={RECORD_ICONS.work_report}
        title={t('summary.empty.title')}
        message={t('summary.empty.message')}
        action={{ label: t('summary.empty.action'), onPress: addReport }}
      />
    );
  }

  return (
    <Section title={t('summary.byDay')} detail={t('summary.netIncomeColumn')}>
      <ListGroup>
        {[...reports].reverse().map(({ id, data }) => (
          <ListRow
            key={id}
            title={formatDate(data.date)}
            subtitle={joinParts(
              data.distanceKm == null ? t('home.inProgress') : formatDistance(data.distanceKm),
              t('summary.deliveryCount', { count: data.deliveries }),
              hasSeveralVehicles &&
                vehicles.find((vehicle) => vehicle.id === data.vehicleId)?.data.name,
            )}
            value={formatYen(getNetIncome(data))}
            onPress={() => navigate('WorkReport', { reportId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
