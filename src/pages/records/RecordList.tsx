import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { useContentPadding } from '../../components/useContentPadding';
import type { IsoDate } from '../../domain/dates';
import type { DatedRecord, RecordDay } from '../../domain/recordList/recordDays';
import { useToday } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppDispatch } from '../../redux/hooks';
import { syncNow } from '../../redux/thunks/sync';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { RecordRow } from './RecordRow';

/** A date is the heading of the records that follow it. */
type ListItem = IsoDate | DatedRecord;

interface RecordListProps {
  days: readonly Pick<RecordDay, 'date' | 'records'>[];
  header: ReactElement;
  footer: ReactElement | null;
}

function DateHeading({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <Section
      title={formatDate(date, isThisYear ? 'withWeekday' : 'full')}
      detail={date === today ? t('common.today') : undefined}
    />
  );
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return (
    <View style={styles.item}>
      {typeof item === 'string' ? (
        <DateHeading date={item} />
      ) : (
        <RecordRow record={item} isDateHidden />
      )}
    </View>
  );
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : `${item.type}/${item.id}`;
}

function getItemType(item: ListItem): string {
  return typeof item === 'string' ? 'heading' : 'record';
}

/** Mounts only the rows near the viewport. Pulling down syncs. */
export function RecordList({ days, header, footer }: RecordListProps): ReactElement {
  const { colors } = useTheme();
  const padding = useContentPadding();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(
    () => days.flatMap<ListItem>(({ date, records }) => [date, ...records]),
    [days],
  );

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncNow()).catch(toast.showError);
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // Anchoring to a row would scroll the filters and the calendar away when they change the rows.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={padding}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshRecords()}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.smallGap } });
