import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notice } from '../../api/apiTypes';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import { getInstantDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { CATEGORY_APPEARANCE, getNoticeText } from './noticeAppearance';

const EXCERPT_LENGTH = 140;

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language, formatDate, joinParts } = useFormatter();
  const navigation = useRootNavigation();
  const { title, body } = getNoticeText(notice, language);
  const excerpt = body.slice(0, EXCERPT_LENGTH).replace(/\s*\n\s*/g, ' ');
  const isUnread = !notice.readAt;
  const caption = joinParts(
    t(`notices.categories.${notice.category}`),
    formatDate(getInstantDate(notice.publishedAt), 'withYear'),
  );

  return (
    <PressableScale
      label={joinParts(isUnread && t('notices.unread'), caption, title, excerpt)}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
      style={styles.row}
    >
      <IconTile {...CATEGORY_APPEARANCE[notice.category]} />
      <View style={styles.text}>
        <AppText variant="caption" tone="neutral" style={styles.caption}>
          {caption}
        </AppText>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText variant="caption" tone="neutral" numberOfLines={2}>
          {excerpt}
        </AppText>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: SPACING.gap,
      padding: 14,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    text: { flex: 1, gap: 2 },
    caption: { paddingRight: SPACING.card },
    unreadDot: {
      position: 'absolute',
      top: 18,
      right: 14,
      width: 10,
      height: 10,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
    },
  }),
);
