import { useField } from 'formik';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { useConfirm } from '../../components/ConfirmProvider';
import { FieldFrame, type FieldProps } from '../../components/form/FieldFrame';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import type { ImageSource } from '../../services/device/photos';
import { PhotoPreview } from './PhotoPreview';
import { PhotoRow } from './PhotoRow';
import { RetryUploadButton } from './RetryUploadButton';
import { usePhotoPicker } from './usePhotoPicker';

const SOURCE_ICONS = { camera: Camera, library: Gallery };

interface PhotoFieldProps extends FieldProps {
  maxCount: number;
  sources?: readonly ImageSource[];
  /** Open lasts until the picked photos are in the form, which must not be submitted before. */
  onPickerToggle?: (isOpen: boolean) => Promise<void> | void;
}

/** The form value is a list of `/media/<id>` URLs. The next launch deletes unsaved photos' files. */
export function PhotoField({
  maxCount,
  sources = ['camera', 'library'],
  onPickerToggle,
  hint,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const [{ value: urls }, , { setValue }] = useField<string[]>(fieldProps.name);
  const [previewIndex, setPreviewIndex] = useState<number | null>(null);
  const { activeSource, problem, pickPhotos } = usePhotoPicker({
    onAdd: (addedUrls) => setValue([...urls, ...addedUrls]),
    onPickerToggle,
  });
  const remainingCount = maxCount - urls.length;
  const limitHint =
    remainingCount === 0 && maxCount > 1 ? t('photos.limit', { maxCount }) : undefined;

  async function removePhoto(url: string): Promise<void> {
    // A photo from the camera exists nowhere else.
    const isConfirmed =
      !sources.includes('camera') ||
      (await confirm({
        title: t('photos.remove.title'),
        message: t('photos.remove.message'),
        confirmLabel: t('photos.remove.confirm'),
        tone: 'danger',
      }));
    if (isConfirmed) await setValue(urls.filter((other) => other !== url));
  }

  return (
    <FieldFrame {...fieldProps} hint={urls.length === 0 ? hint : limitHint}>
      {urls.map((url, index) => (
        <PhotoRow
          key={url}
          url={url}
          name={t('photos.name', { number: index + 1 })}
          onOpen={() => setPreviewIndex(index)}
          onRemove={() => void removePhoto(url)}
        />
      ))}
      <RetryUploadButton urls={urls} />
      {remainingCount > 0 && (
        <Columns>
          {sources.map((source) => (
            <Button
              key={source}
              label={t(`photos.sources.${source}`)}
              icon={SOURCE_ICONS[source]}
              variant="secondary"
              size="small"
              isLoading={activeSource === source}
              onPress={() => void pickPhotos(source, remainingCount)}
            />
          ))}
        </Columns>
      )}
      {problem?.type === 'denied' && (
        <Banner
          tone="warning"
          icon={CameraSlash}
          title={t(`photos.denied.${problem.source}`)}
          message={t('photos.denied.message')}
          action={{
            label: t('common.openSystemSettings'),
            onPress: () => void systemSettings.openAppSettings().catch(toast.showError),
          }}
        />
      )}
      {problem?.type === 'failed' && (
        <Banner
          tone="danger"
          title={t('photos.addFailed')}
          message={translateError(t, problem.error)}
        />
      )}
      {previewIndex !== null && (
        <PhotoPreview
          urls={urls}
          initialIndex={previewIndex}
          onClose={() => setPreviewIndex(null)}
        />
      )}
    </FieldFrame>
  );
}
