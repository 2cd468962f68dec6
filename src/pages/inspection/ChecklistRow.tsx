import { useField } from 'formik';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import { SPACING } from '../../theme/metrics';
import { AnswerControl } from './AnswerControl';
import type { Answer } from './inspectionForm';

interface ChecklistRowProps {
  /** The index in the form's `answers`. */
  index: number;
  label: string;
}

export function ChecklistRow({ index, label }: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const name = `answers[${index}]`;
  const [{ value: result }, , { setValue }] = useField<Answer['result']>(`${name}.result`);
  const [{ value: note }] = useField<Answer['note']>(`${name}.note`);
  const [isNoteOpen, setIsNoteOpen] = useState(note !== '');
  const openNote = useCallback(() => setIsNoteOpen(true), []);

  return (
    <View style={styles.item}>
      <FieldFrame name={`${name}.result`} label={label} isLabelHidden>
        <AnswerControl label={label} result={result} onChange={setValue} onAddNote={openNote} />
      </FieldFrame>
      {(isNoteOpen || result === 'ng') && (
        <TextField
          name={`${name}.note`}
          label={t('inspection.itemNote', { item: label })}
          isLabelHidden
          placeholder={t('inspection.notePlaceholder')}
          onChangeText={openNote}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.smallGap, paddingHorizontal: 14, paddingVertical: SPACING.smallGap },
});
