import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPhotoState, selectSyncStatus } from '../../redux/selectors/sync';
import { syncNow } from '../../redux/thunks/sync';

/** Shown while the upload of one of `urls` has failed. */
export function RetryUploadButton({ urls }: { urls: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const hasFailure = useAppSelector((state) =>
    urls.some((url) => selectPhotoState(state, url) === 'failed'),
  );
  const isSyncing = useAppSelector((state) => selectSyncStatus(state).isSyncing);
  if (!hasFailure) return null;
  return (
    <Button
      label={t('photos.retryUpload')}
      icon={Refresh}
      variant="neutral"
      size="small"
      isLoading={isSyncing}
      onPress={() => void dispatch(syncNow()).catch(toast.showError)}
    />
  );
}
