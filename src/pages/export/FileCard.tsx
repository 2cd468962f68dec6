import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import Grid1 from 'iconsax-react-nativejs/dist/esm/Grid1';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconTile } from '../../components/IconTile';
import type { ExportFile } from '../../services/device/documents';
import { SPACING } from '../../theme/metrics';
import type { FileActions } from './useFileActions';

interface FileCardProps {
  title: string;
  file: ExportFile;
  actions: FileActions;
  /** Marks the file once it has been shared, when there are several to go through. */
  showsStatus: boolean;
}

export function FileCard({ title, file, actions, showsStatus }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const isPdf = file.mimeType === 'application/pdf';
  const isDone = showsStatus && actions.isShared(file);
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <IconTile icon={isPdf ? DocumentText : Grid1} size={48} />
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText role="heading" variant="value">
              {title}
            </AppText>
            {isDone && <Badge tone="success" label={t('exportRecords.history.statuses.shared')} />}
          </View>
          <AppText variant="caption" tone="neutral">
            {file.name}
          </AppText>
        </View>
      </View>
      <Columns>
        <Button
          size="small"
          variant={isDone ? 'secondary' : 'primary'}
          icon={ExportCurve}
          label={t('exportRecords.result.share')}
          onPress={() => actions.shareFile(file)}
        />
        {isPdf && (
          <Button
            size="small"
            variant="secondary"
            icon={Printer}
            label={t('exportRecords.result.print')}
            onPress={() => actions.printFile(file)}
          />
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.smallGap,
  },
});
