import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { NumberField } from '../../components/form/NumberField';
import { formatInteger, parseIntegerInput } from '../../domain/numberInput';
import type { StoredRecord } from '../../domain/records/recordTypes';
import { findMeterMismatch, getDistance } from '../../domain/workReport/meter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { selectNextReport, selectPreviousReport } from '../../redux/selectors/workReports';
import { SPACING } from '../../theme/metrics';
import type { ReportFormValues } from './reportForm';

export function MeterCard({
  record,
}: {
  record: StoredRecord<'work_report'> | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const { values, initialValues, touched, setFieldValue } = useFormikContext<ReportFormValues>();
  const previous = useAppSelector((state) => selectPreviousReport(state, values, record));
  const next = useAppSelector((state) => selectNextReport(state, values, record));
  const initialOdometer = useAppSelector(
    (state) => selectRecord(state, 'vehicle', values.vehicleId)?.data.initialOdometer,
  );
  const startMeter = parseIntegerInput(values.startMeter);
  const endMeter = parseIntegerInput(values.endMeter);
  const distanceKm = getDistance(startMeter, endMeter);
  // A half-typed reading always disagrees with the neighbouring report.
  const isStartEntered = touched.startMeter || values.startMeter === initialValues.startMeter;
  const previousMismatch = isStartEntered
    ? findMeterMismatch(previous?.endMeter, startMeter)
    : null;
  const nextMismatch = distanceKm === null ? null : findMeterMismatch(endMeter, next?.startMeter);

  function describeStartMeter(): string {
    if (startMeter === null) return t('workReport.meter.enterStart');
    if (previous?.endMeter === startMeter)
      return t('workReport.meter.carriedOver', { date: formatDate(previous.date, 'short') });
    return !previous && startMeter === initialOdometer
      ? t('workReport.meter.initial')
      : t('workReport.meter.distance');
  }

  return (
    <Card>
      <Columns>
        <NumberField name="startMeter" label={t('workReport.meter.start')} unit="km" />
        <NumberField name="endMeter" label={t('workReport.meter.end')} unit="km" />
      </Columns>
      <View style={styles.summary}>
        <AppText variant="caption" tone="neutral" style={styles.source}>
          {describeStartMeter()}
        </AppText>
        <AppText
          variant="heading"
          tone={distanceKm === null ? 'neutral' : undefined}
          style={styles.distance}
        >
          {distanceKm === null ? '– km' : formatDistance(distanceKm)}
        </AppText>
      </View>
      {previous && previousMismatch && (
        <Banner
          tone="warning"
          title={t(`workReport.meter.${previousMismatch.kind}`, {
            distance: formatDistance(previousMismatch.distanceKm),
          })}
          message={t('workReport.meter.previousEnd', {
            date: formatDate(previous.date, 'short'),
            meter: formatInteger(previous.endMeter),
          })}
          action={{
            label: t('workReport.meter.usePreviousEnd', {
              meter: formatInteger(previous.endMeter),
            }),
            onPress: () => void setFieldValue('startMeter', formatInteger(previous.endMeter)),
          }}
        />
      )}
      {next && nextMismatch && (
        <Banner
          tone="warning"
          title={t(`workReport.meter.${nextMismatch.kind}`, {
            distance: formatDistance(nextMismatch.distanceKm),
          })}
          message={t('workReport.meter.nextStart', {
            date: formatDate(next.date, 'short'),
            meter: formatInteger(next.startMeter),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.smallGap,
  },
  source: { flexGrow: 1, flexShrink: 1 },
  distance: { fontVariant: ['tabular-nums'] },
});
