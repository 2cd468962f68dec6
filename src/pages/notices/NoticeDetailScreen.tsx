import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { getInstantDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/useFormatter';
import { useListNoticesQuery, useMarkNoticeReadMutation } from '../../redux/noticesApi';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { SPACING } from '../../theme/metrics';
import { CATEGORY_APPEARANCE, getNoticeText } from './noticeAppearance';

export function NoticeDetailScreen({ route }: ScreenProps<'NoticeDetail'>): ReactElement {
  const { noticeId } = route.params;
  const { t } = useTranslation();
  const { language, formatDate, joinParts } = useFormatter();
  const notice = useListNoticesQuery().data?.find(({ id }) => id === noticeId);
  const [markNoticeRead] = useMarkNoticeReadMutation();
  const isUnread = notice !== undefined && !notice.readAt;

  useEffect(() => {
    if (isUnread) void markNoticeRead(noticeId);
  }, [isUnread, markNoticeRead, noticeId]);

  if (!notice) {
    return (
      <Screen title={t('notices.title')}>
        <EmptyState
          icon={Notification}
          title={t('notices.withdrawn.title')}
          message={t('notices.withdrawn.message')}
        />
      </Screen>
    );
  }

  const { title, body } = getNoticeText(notice, language);
  return (
    <Screen
      title={t('notices.title')}
      subtitle={joinParts(
        t(`notices.categories.${notice.category}`),
        formatDate(getInstantDate(notice.publishedAt), 'withYear'),
      )}
    >
      <Card style={styles.card}>
        <IconTile {...CATEGORY_APPEARANCE[notice.category]} size={48} />
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText selectable style={styles.body}>
          {body}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.screen },
  body: { fontWeight: '400', lineHeight: 26 },
});
