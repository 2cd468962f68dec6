import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MINUTE_MS } from '../../domain/dates';
import { formatInteger } from '../../domain/numberInput';
import { useAppSelector } from '../../redux/hooks';
import { selectIsClockWrong, selectSyncStatus } from '../../redux/selectors/sync';

export function ClockBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isClockWrong = useAppSelector(selectIsClockWrong);
  const offsetMinutes = useAppSelector((state) =>
    Math.round(Math.abs(selectSyncStatus(state).clockOffsetMs ?? 0) / MINUTE_MS),
  );
  if (!isClockWrong) return null;
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('syncStatus.clock.title')}
      message={t('syncStatus.clock.message', { minutes: formatInteger(offsetMinutes) })}
    />
  );
}
