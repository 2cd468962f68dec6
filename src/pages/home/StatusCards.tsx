import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/Columns';
import { FadeIn } from '../../components/FadeIn';
import { StatusCard } from '../../components/StatusCard';
import { findNextStep, type DayStep, type WorkDay } from '../../domain/workDay/workDay';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectPrefilledReport } from '../../redux/selectors/workReports';
import { openDayStep } from '../../routes/openDayStep';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { DAY_STEP_ICONS, getSyncBadge } from '../recordForm/recordAppearance';
import { describeDayRecord, describeStartMeter } from './describeDayRecord';

interface StatusCardsProps {
  /** Undefined while there is no vehicle. The cards then lead to vehicle setup. */
  day: WorkDay | undefined;
}

function DayStepCard({ day, step }: StatusCardsProps & { step: DayStep }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const record = day?.[step];
  const missingTone = day && findNextStep(day) === step ? 'accent' : 'neutral';
  const startMeter = useAppSelector((state) =>
    day && step === 'report' && !record ? selectPrefilledReport(state, day).startMeter : null,
  );
  const description = record
    ? describeDayRecord(t, formatter, record)
    : ({
        status: t('common.notRecorded'),
        caption:
          step === 'report'
            ? describeStartMeter(t, formatter, startMeter)
            : t(`home.steps.${step}.hint`),
        tone: missingTone,
      } as const);

  return (
    <StatusCard
      {...description}
      icon={DAY_STEP_ICONS[step]}
      title={t(`home.steps.${step}.title`)}
      badge={getSyncBadge(t, record)}
      onPress={() =>
        day ? openDayStep(navigation, day, step) : navigation.navigate('VehicleSetup')
      }
    />
  );
}

export function StatusCards({ day }: StatusCardsProps): ReactElement {
  return (
    <>
      <FadeIn index={1}>
        <Columns>
          <DayStepCard day={day} step="inspection" />
          <DayStepCard day={day} step="preRollCall" />
        </Columns>
      </FadeIn>
      <FadeIn index={2}>
        <Columns>
          <DayStepCard day={day} step="report" />
          <DayStepCard day={day} step="postRollCall" />
        </Columns>
      </FadeIn>
    </>
  );
}
