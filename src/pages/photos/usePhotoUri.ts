import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { loadPhotoUri } from '../../redux/thunks/photos';

type PhotoLoad =
  { status: 'loading' } | { status: 'loaded'; uri: string } | { status: 'failed'; error: unknown };

/** The local file of the photo at `url`, which must not change. It is downloaded if needed. */
export function usePhotoUri(url: string): PhotoLoad & { retry: () => void } {
  const dispatch = useAppDispatch();
  const [load, setLoad] = useState<PhotoLoad>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  // Each sync tries again: the signal may be back, or the other phone may have uploaded the file.
  const lastSyncedAt = useAppSelector((state) => selectSyncStatus(state).lastSyncedAt);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadPhotoUri(url)).then(
      (uri) => isCurrent && setLoad({ status: 'loaded', uri }),
      (error: unknown) => isCurrent && setLoad({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, lastSyncedAt, retryCount, url]);

  function retry(): void {
    setLoad({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { ...load, retry };
}
