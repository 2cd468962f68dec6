import { useFormikContext } from 'formik';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { formatDecimal } from '../../domain/numberInput';
import { useServices } from '../../hooks/useServices';
import type { RollCallFormValues } from './rollCallForm';

/** Gives the usual answer to each open question. It never replaces an answer already given. */
export function UsualAnswersButton(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { values, setValues } = useFormikContext<RollCallFormValues>();

  function fillUsualAnswers(): void {
    haptics.playSelection();
    void setValues({
      ...values,
      alcoholMgL: values.detectorUsed ? values.alcoholMgL || formatDecimal(0) : '',
      health: values.health ?? 'good',
      fatigue: values.fatigue ?? 1,
      instructions:
        values.phase === 'pre'
          ? values.instructions || t('rollCall.noInstructions')
          : values.instructions,
      operationReport:
        values.phase === 'post' ? values.operationReport || t('rollCall.nothingToReport') : '',
    });
  }

  return (
    <View style={styles.container}>
      <Button
        label={t('rollCall.usual')}
        icon={TickCircle}
        variant="secondary"
        onPress={fillUsualAnswers}
      />
      <AppText variant="caption" tone="neutral" align="center">
        {t(`rollCall.usualHint.${values.phase}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
