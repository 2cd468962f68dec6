import { FormikProvider } from 'formik';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import type { Form } from './useForm';

type ConfirmDiscard = () => Promise<boolean>;

/** Exposes the sheet's own confirmation dialog, because iOS cannot present the screen's over it. */
function DiscardConfirmation({ ref }: { ref: Ref<ConfirmDiscard> }): null {
  const confirmDiscard = useDiscardConfirmation();
  useImperativeHandle(ref, () => confirmDiscard);
  return null;
}

interface FormSheetProps<Values> {
  title: string;
  form: Form<Values>;
  onClose: () => void;
  /** Shown after the fields. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A short form in a bottom sheet. It asks before discarding input. */
export function FormSheet<Values>({
  title,
  form,
  onClose,
  secondaryAction,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const confirmDiscardRef = useRef<ConfirmDiscard>(null);

  async function confirmAndClose(): Promise<void> {
    if (!form.formik.dirty || (await confirmDiscardRef.current?.())) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={() => void confirmAndClose()}
      footer={
        <>
          {form.submitError && <Banner tone="danger" title={form.submitError} />}
          <Button
            label={t('common.save')}
            isLoading={form.formik.isSubmitting}
            onPress={() => void form.submit()}
          />
        </>
      }
    >
      <DiscardConfirmation ref={confirmDiscardRef} />
      <FormikProvider value={form.formik}>{children}</FormikProvider>
      {secondaryAction}
    </BottomSheet>
  );
}
