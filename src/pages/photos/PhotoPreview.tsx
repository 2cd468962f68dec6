import { Image } from 'expo-image';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { usePhotoUri } from './usePhotoUri';

const MAX_ZOOM_SCALE = 4;

function FullPhoto({ url, name }: { url: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const photo = usePhotoUri(url);
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.photoContainer}>
      {photo.status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      )}
      {photo.status === 'failed' && (
        <ErrorState
          title={t('photos.states.unavailable')}
          error={photo.error}
          onRetry={photo.retry}
        />
      )}
      {photo.status === 'loaded' && (
        <Image
          accessible
          accessibilityLabel={name}
          source={photo.uri}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </ScrollView>
  );
}

interface PhotoPreviewProps {
  urls: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the screen while it is mounted. */
export function PhotoPreview({ urls, initialIndex, onClose }: PhotoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index];
  const name = t('photos.name', { number: index + 1 });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onClose}>
      <ScreenFrame>
        <ScreenHeader
          isRoot
          title={name}
          actions={<IconButton label={t('common.close')} icon={CloseCircle} onPress={onClose} />}
        />
        {url && <FullPhoto key={url} url={url} name={name} />}
        <View style={[styles.pager, { paddingBottom: insets.bottom + SPACING.gap }]}>
          {urls.length > 1 && (
            <>
              <IconButton
                label={t('photos.previous')}
                icon={ArrowLeft2}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <AppText variant="value">{`${index + 1} / ${urls.length}`}</AppText>
              <IconButton
                label={t('photos.next')}
                icon={ArrowRight2}
                disabled={index === urls.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          )}
        </View>
      </ScreenFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  photoContainer: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.screen },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    paddingTop: SPACING.gap,
  },
});
