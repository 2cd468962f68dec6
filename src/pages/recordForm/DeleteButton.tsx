import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../hooks/useToast';
import { useRootNavigation } from '../../routes/useRootNavigation';

interface DeleteButtonProps {
  label: string;
  /** The title, message and button of the confirmation. */
  title: string;
  message: string;
  confirmLabel?: string;
  onDelete: () => Promise<void>;
  allowExit: () => void;
}

/** Asks, deletes, and closes the form. */
export function DeleteButton({
  label,
  title,
  message,
  confirmLabel,
  onDelete,
  allowExit,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useRootNavigation();

  async function confirmAndDelete(): Promise<void> {
    const options = { title, message, confirmLabel: confirmLabel ?? t('common.delete') };
    if (!(await confirm({ ...options, tone: 'danger' }))) return;
    await onDelete();
    allowExit();
    toast.showSuccess(t('common.deleted'));
    navigation.goBack();
  }

  return (
    <Button
      label={label}
      icon={Trash}
      variant="danger"
      onPress={() => void confirmAndDelete().catch(toast.showError)}
    />
  );
}
