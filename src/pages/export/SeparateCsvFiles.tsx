import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { RECORD_ICONS } from '../recordForm/recordAppearance';
import { formatRecordCount } from './formatRecordCount';
import type { ResultProps } from './ResultFiles';

/** The CSV files inside the ZIP, each of which can be shared alone. */
export function SeparateCsvFiles({ result, actions }: ResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('exportRecords.result.separateFiles')}>
      <ListGroup>
        {result.csvFiles.map(({ type, file }) => {
          const name = t(`common.recordTypes.${type}`);
          return (
            <ListRow
              key={type}
              icon={RECORD_ICONS[type]}
              title={name}
              subtitle={formatRecordCount(t, result.content.records[type].length)}
              accessory={
                <IconButton
                  variant="plain"
                  tone="accent"
                  icon={ExportCurve}
                  label={t('exportRecords.result.shareFile', { name })}
                  onPress={() => actions.shareFile(file)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
