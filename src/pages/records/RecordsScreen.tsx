import { useIsFocused } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getMonth, type IsoDate } from '../../domain/dates';
import { formatInteger } from '../../domain/numberInput';
import { countRecords } from '../../domain/recordList/recordDays';
import { useToday } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import {
  NO_FILTER,
  selectRecordDays,
  selectRecordDaysInMonth,
} from '../../redux/selectors/recordDays';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { selectCurrentVehicle } from '../../redux/selectors/vehicles';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { SPACING } from '../../theme/metrics';
import { ConflictList } from '../history/ConflictList';
import { FirstPullState } from '../syncStatus/FirstPullState';
import { AddRecordSheet, type AddTarget } from './AddRecordSheet';
import { RecordCalendar } from './RecordCalendar';
import { RecordFilters } from './RecordFilters';
import { RecordList } from './RecordList';
import { SelectedDayFooter } from './SelectedDayFooter';

const VIEWS = ['list', 'calendar'] as const;

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, joinParts } = useFormatter();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [filter, setFilter] = useState(NO_FILTER);
  // Null follows today past midnight.
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const [addTarget, setAddTarget] = useState<AddTarget | null>(null);

  const isCalendar = view === 'calendar';
  const isFiltered = filter.type !== null || filter.vehicleId !== null;
  const selectedDate = pickedDate ?? today;
  const month = getMonth(selectedDate);
  const currentVehicleId = useAppSelector((state) => selectCurrentVehicle(state)?.id);
  const hasCompletedFirstPull = useAppSelector(
    (state) => selectSyncStatus(state).hasCompletedFirstPull,
  );
  // A hidden screen keeps its rows, so that a save elsewhere does not lay out years of records.
  const days = useAppSelector(
    (state) =>
      isCalendar ? selectRecordDaysInMonth(state, month, filter) : selectRecordDays(state, filter),
    (previous, next) => previous === next || !isFocused,
  );
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? {
    date: selectedDate,
    records: [],
  };
  const count = countRecords(days);

  function startAdding(): void {
    const vehicleId = filter.vehicleId ?? currentVehicleId;
    if (vehicleId) setAddTarget({ vehicleId, date: isCalendar ? selectedDate : today });
    else navigation.navigate('VehicleSetup');
  }

  function renderFooter(): ReactElement | null {
    if (!hasCompletedFirstPull)
      return (
        <View style={styles.loading}>
          <FirstPullState skeletonHeights={[66, 66, 66, 66]} />
        </View>
      );
    if (isCalendar) {
      return (
        <SelectedDayFooter
          isEmpty={selectedDay.records.length === 0}
          isFiltered={isFiltered}
          onAdd={startAdding}
          onShowToday={month === getMonth(today) ? undefined : () => setPickedDate(null)}
        />
      );
    }
    if (count > 0) return null;
    const emptyKey = isFiltered ? 'records.noMatches' : 'records.empty';
    return (
      <EmptyState
        icon={Calendar}
        title={t(`${emptyKey}.title`)}
        message={t(`${emptyKey}.message`)}
        action={{ label: t('common.add'), onPress: startAdding }}
      />
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        isRoot
        title={t('records.title')}
        subtitle={joinParts(
          isCalendar && formatMonth(month),
          hasCompletedFirstPull && t('records.count', { count, total: formatInteger(count) }),
        )}
        actions={
          <>
            <IconButton
              label={t('records.add.title')}
              icon={Add}
              disabled={!currentVehicleId && !hasCompletedFirstPull}
              onPress={startAdding}
            />
            <IconButton
              label={t('records.export')}
              icon={ExportCurve}
              onPress={() => navigation.navigate('Export', isCalendar ? { month } : {})}
            />
          </>
        }
      />
      <RecordList
        days={isCalendar ? [selectedDay] : days}
        header={
          <View style={styles.header}>
            <ConflictList />
            <SegmentedControl
              label={t('records.view')}
              parent="screen"
              options={VIEWS.map((value) => ({ value, label: t(`records.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <RecordFilters filter={filter} onChange={setFilter} />
            {isCalendar && (
              <RecordCalendar
                days={days}
                selectedDate={selectedDate}
                today={today}
                onSelect={setPickedDate}
              />
            )}
          </View>
        }
        footer={renderFooter()}
      />
      {addTarget && <AddRecordSheet initialTarget={addTarget} onClose={() => setAddTarget(null)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: 10 }, loading: { paddingTop: SPACING.card } });
