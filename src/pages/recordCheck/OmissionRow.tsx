import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { Omission } from '../../domain/recordCheck/checkWorkDay';
import type { RequiredField } from '../../domain/recordCheck/requiredFields';
import type { WorkDay } from '../../domain/workDay/workDay';
import { openDayStep } from '../../routes/openDayStep';
import { openRecord } from '../../routes/openRecord';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { DAY_STEP_ICONS } from '../recordForm/recordAppearance';
import { getRecordIcon, getRecordTitle } from '../records/describeRecord';

interface OmissionRowProps {
  day: WorkDay;
  omission: Omission;
}

function describeEmptyFields(t: TFunction, fields: readonly RequiredField[]): string {
  const labels = fields.map((field) =>
    t(field === 'restLocation' ? 'recordCheck.restLocation' : `exportRecords.fields.${field}`),
  );
  return t('recordCheck.emptyFields', { fields: labels.join(t('recordCheck.fieldSeparator')) });
}

/** Opens the form that fixes the omission. */
export function OmissionRow({ day, omission }: OmissionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (omission.kind === 'missingRecord') {
    return (
      <ListRow
        icon={DAY_STEP_ICONS[omission.step]}
        tone="danger"
        title={t(`home.steps.${omission.step}.title`)}
        badges={[{ label: t('common.notRecorded'), tone: 'danger' }]}
        onPress={() => openDayStep(navigation, day, omission.step)}
      />
    );
  }

  const { record } = omission;
  return (
    <ListRow
      icon={getRecordIcon(record)}
      tone="warning"
      title={getRecordTitle(t, record)}
      subtitle={
        omission.kind === 'missingFields'
          ? describeEmptyFields(t, omission.fields)
          : t('recordCheck.unfinished')
      }
      onPress={() => openRecord(navigation, record)}
    />
  );
}
