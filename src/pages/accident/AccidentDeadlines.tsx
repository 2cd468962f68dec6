import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getReportDeadline } from '../../domain/accidents/reportDeadline';
import { useToday } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectAccidentDrafts, selectUnreportedAccidents } from '../../redux/selectors/accidents';
import { recoverInterruptedDraft } from '../../redux/thunks/accidentDrafts';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { formatDaysLeft } from '../expiries/expiryAppearance';
import { RECORD_ICONS } from '../recordForm/recordAppearance';

/** Returns the driver to the accident form that the phone killed behind the camera. */
function useInterruptedDraftRecovery(): void {
  const dispatch = useAppDispatch();
  const { navigate } = useRootNavigation();
  const { showError } = useToast();
  useEffect(() => {
    dispatch(recoverInterruptedDraft()).then(
      (accidentId) => accidentId && navigate('Accident', { accidentId }),
      showError,
    );
  }, [dispatch, navigate, showError]);
}

/** Home's rows for unsaved accident input, and the countdown to each outstanding report. */
export function AccidentDeadlines(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, joinParts } = useFormatter();
  const { navigate } = useRootNavigation();
  const today = useToday();
  const drafts = useAppSelector(selectAccidentDrafts);
  const accidents = useAppSelector(selectUnreportedAccidents);
  useInterruptedDraftRecovery();
  if (drafts.length === 0 && accidents.length === 0) return null;

  return (
    <ListGroup>
      {drafts.map(({ accidentId, values: { occurredAt, location } }) => (
        <ListRow
          key={accidentId}
          icon={Edit2}
          tone="warning"
          title={t('accident.draft.homeTitle')}
          subtitle={joinParts(occurredAt && formatDateTime(occurredAt), location)}
          onPress={() => navigate('Accident', { accidentId })}
        />
      ))}
      {accidents.map(({ id, data }) => {
        const deadline = getReportDeadline(data.occurredAt);
        return (
          <ListRow
            key={id}
            icon={RECORD_ICONS.accident}
            tone="danger"
            title={t('accident.report.homeTitle')}
            subtitle={t('accident.report.homeSubtitle', { date: formatDate(deadline, 'short') })}
            badges={[{ label: formatDaysLeft(t, today, deadline), tone: 'danger' }]}
            onPress={() => navigate('Accident', { accidentId: id })}
          />
        );
      })}
    </ListGroup>
  );
}
