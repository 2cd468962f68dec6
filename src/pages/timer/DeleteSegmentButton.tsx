import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { translateError } from '../../i18n/translateError';

/** Shows a failure inline, because its sheet covers toasts. */
export function DeleteSegmentButton({ onDelete }: { onDelete: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [errorText, setErrorText] = useState<string | null>(null);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timer.delete.title'),
      message: t('timer.delete.message'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (isConfirmed) await onDelete();
  }

  return (
    <>
      {errorText && <Banner tone="danger" title={errorText} />}
      <Button
        label={t('timer.delete.action')}
        icon={Trash}
        variant="danger"
        onPress={() =>
          void confirmAndDelete().catch((error) => setErrorText(translateError(t, error)))
        }
      />
    </>
  );
}
