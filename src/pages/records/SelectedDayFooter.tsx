import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme/metrics';

interface SelectedDayFooterProps {
  isEmpty: boolean;
  isFiltered: boolean;
  onAdd: () => void;
  /** Absent while the calendar shows the current month. */
  onShowToday?: () => void;
}

/** What follows the records of the day that is selected in the calendar. */
export function SelectedDayFooter({
  isEmpty,
  isFiltered,
  onAdd,
  onShowToday,
}: SelectedDayFooterProps): ReactElement {
  const { t } = useTranslation();
  const addButton = (
    <Button label={t('records.add.onDate')} icon={Add} variant="secondary" onPress={onAdd} />
  );
  return (
    <View style={styles.footer}>
      {isEmpty ? (
        <Card>
          <AppText tone="neutral" align="center">
            {t(isFiltered ? 'records.emptyFilteredDay' : 'records.emptyDay')}
          </AppText>
          {addButton}
        </Card>
      ) : (
        addButton
      )}
      {onShowToday && (
        <Button label={t('records.showToday')} variant="text" size="small" onPress={onShowToday} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.smallGap, paddingTop: SPACING.smallGap },
});
