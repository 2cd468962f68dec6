import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { selectConflicts } from '../../redux/selectors/sync';
import type { Conflict } from '../../redux/slices/recordsSlice';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { useRecordName } from './useRecordName';

// More would push the day's work off the screen. Settling one brings up the next.
const MAX_BANNER_COUNT = 2;

function ConflictBanner({ type, id, isDeleted }: Conflict): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const recordName = useRecordName(
    type,
    useAppSelector((state) => selectRecord(state, type, id)),
  );
  return (
    <Banner
      tone="warning"
      title={t(isDeleted ? 'history.conflict.deleted' : 'history.conflict.changed')}
      message={recordName}
      action={{
        label: t('history.conflict.compare'),
        onPress: () => navigation.navigate('RecordConflict', { type, id }),
      }}
    />
  );
}

/** For a tab screen: the records that two phones changed independently, deleted ones too. */
export function ConflictList(): ReactElement {
  const { t } = useTranslation();
  const conflicts = useAppSelector(selectConflicts);
  // An inspection comes first, because its other version may forbid driving.
  const inspectionsFirst = [...conflicts].sort(
    (first, second) => Number(second.type === 'inspection') - Number(first.type === 'inspection'),
  );
  return (
    <>
      {inspectionsFirst.slice(0, MAX_BANNER_COUNT).map((conflict) => (
        <ConflictBanner key={`${conflict.type}/${conflict.id}`} {...conflict} />
      ))}
      {conflicts.length > MAX_BANNER_COUNT && (
        <AppText variant="caption" tone="neutral" align="center">
          {t('history.conflict.more', { count: conflicts.length - MAX_BANNER_COUNT })}
        </AppText>
      )}
    </>
  );
}
