import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getExpiryStatus } from '../../domain/expiries/expiryStatus';
import { useToday } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectTrackedExpiries } from '../../redux/selectors/expiries';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { EXPIRY_ICONS, EXPIRY_TONES, formatDaysLeft } from './expiryAppearance';

/** Home's rows for the items that are expired or inside their warning window. */
export function ExpiryWarnings(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const warnings = useAppSelector(selectTrackedExpiries).filter(
    ({ record }) => getExpiryStatus(record.data, today) !== 'ok',
  );
  if (warnings.length === 0) return null;

  return (
    <ListGroup>
      {warnings.map(({ record: { id, data }, vehicleName }) => {
        const tone = EXPIRY_TONES[getExpiryStatus(data, today)];
        return (
          <ListRow
            key={id}
            icon={EXPIRY_ICONS[data.kind]}
            tone={tone}
            title={t(`expiries.kinds.${data.kind}`)}
            subtitle={joinParts(
              t('expiries.dueOn', { date: formatDate(data.dueDate, 'short') }),
              vehicleName,
            )}
            badges={[{ label: formatDaysLeft(t, today, data.dueDate), tone }]}
            onPress={() => navigation.navigate('ExpiryForm', { expiryId: id })}
          />
        );
      })}
    </ListGroup>
  );
}
