import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { IsoDate } from '../../domain/dates';
import { useToast } from '../../hooks/useToast';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppDispatch } from '../../redux/hooks';
import { DISMISSED_WORK_DATE_KEY } from '../../redux/selectors/workDay';
import { setLocalValue } from '../../redux/thunks/localValues';

/** Names the work date after midnight, so that yesterday's verdict never passes for today's. */
export function NightShiftBanner({ workDate }: { workDate: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const toast = useToast();
  const dispatch = useAppDispatch();
  return (
    <Banner
      tone="warning"
      icon={Moon}
      title={t('home.nightShift.title', { date: formatDate(workDate) })}
      message={t('home.nightShift.message')}
      action={{
        label: t('home.nightShift.startToday'),
        onPress: () =>
          void dispatch(setLocalValue(DISMISSED_WORK_DATE_KEY, workDate)).catch(toast.showError),
      }}
    />
  );
}
