import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftMonth, type IsoMonth } from '../domain/dates';
import { useFormatter } from '../i18n/useFormatter';
import { PeriodPager } from './PeriodPager';

interface MonthSwitcherProps {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
  maxMonth?: IsoMonth;
}

export function MonthSwitcher({ month, onChange, maxMonth }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <PeriodPager
      title={formatMonth(month)}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      hasNext={maxMonth === undefined || month < maxMonth}
      onShift={(offset) => onChange(shiftMonth(month, offset))}
    />
  );
}
