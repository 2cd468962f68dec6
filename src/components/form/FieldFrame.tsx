import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { useInvalidFieldRef } from './InvalidFieldsContext';
import { useFieldError } from './useFieldError';

export interface FieldProps {
  /** The path of the value in the enclosing Formik form. */
  name: string;
  label: string;
  /** For a field whose label is evident from its surroundings. Screen readers still get it. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  name,
  label,
  isLabelHidden,
  isOptional,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const error = useFieldError(name);
  const viewRef = useInvalidFieldRef(error !== undefined);
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" tone="neutral">
          {label}
          {isOptional && (
            <AppText variant="caption" tone="neutral">{`  ${t('common.optional')}`}</AppText>
          )}
        </AppText>
      )}
      {children}
      {error && (
        <AppText role="alert" variant="label" tone="danger">
          {error}
        </AppText>
      )}
      {!error && hint ? (
        <AppText variant="caption" tone="neutral" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  hint: { marginBottom: 4, fontSize: 12, fontWeight: '400' },
});
