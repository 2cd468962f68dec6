import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { toInstant } from '../../domain/dates';
import type { Version } from '../../domain/history/versions';
import type { ContentComparer } from '../../i18n/recordFields/createContentComparer';
import { useFormatter } from '../../i18n/useFormatter';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { FieldChange } from './FieldChange';
import { FieldValues } from './FieldValues';

const EVENT_APPEARANCES = {
  created: { icon: AddCircle, tone: 'success' },
  edited: { icon: Edit2, tone: 'accent' },
  resaved: { icon: TickCircle, tone: 'neutral' },
  deleted: { icon: Trash, tone: 'danger' },
  restored: { icon: Refresh, tone: 'success' },
} as const;

interface VersionCardProps {
  version: Version;
  previous: Version | undefined;
  isCurrent: boolean;
  compareContent: ContentComparer;
}

function getEvent(
  version: Version,
  previous: Version | undefined,
  hasChanges: boolean,
): keyof typeof EVENT_APPEARANCES {
  if (!version.content) return 'deleted';
  if (!previous) return 'created';
  if (!previous.content) return 'restored';
  return hasChanges ? 'edited' : 'resaved';
}

/** An edit lists its changes. A version with nothing before it can show all of its content. */
export function VersionCard({
  version,
  previous,
  isCurrent,
  compareContent,
}: VersionCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { differences } = compareContent(previous?.content ?? null, version.content);
  const event = getEvent(version, previous, differences.length > 0);

  return (
    <View style={styles.card}>
      <ListRow
        {...EVENT_APPEARANCES[event]}
        title={t(`history.events.${event}`)}
        subtitle={formatDateTime(toInstant(version.updatedAt), 'withYear')}
        badges={[
          isCurrent ? { label: t('history.current'), tone: 'accent' } : undefined,
          version.receivedAt ? undefined : { label: t('common.pendingSync') },
        ]}
      />
      {event === 'edited' && (
        <View style={styles.body}>
          {differences.map((difference) => (
            <FieldChange key={difference.label} {...difference} />
          ))}
        </View>
      )}
      {(event === 'created' || event === 'restored') && (
        <View style={styles.body}>
          {isExpanded && <FieldValues fields={differences} />}
          <Button
            label={t(isExpanded ? 'history.hideContent' : 'history.showContent')}
            variant="neutral"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: { borderRadius: RADIUS.control, backgroundColor: colors.surface },
    body: { gap: SPACING.smallGap, paddingHorizontal: 14, paddingBottom: 14 },
  }),
);
