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

/** The number of records of each type. Each CSV file inside a ZIP can be shared alone. */
export function ResultContents({ result, actions }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { content, csvFiles, zipFile } = result;
  return (
    <Section title={t(`exportRecords.result.${zipFile ? 'separateFiles' : 'contents'}`)}>
      <ListGroup>
        {content.types.map((type) => {
          const name = t(`common.recordTypes.${type}`);
          const file = zipFile && csvFiles.find((csvFile) => csvFile.type === type)?.file;
          return (
            <ListRow
              key={type}
              icon={RECORD_ICONS[type]}
              title={name}
              subtitle={formatRecordCount(t, content.records[type].length)}
              accessory={
                file && (
                  <IconButton
                    variant="plain"
                    tone="accent"
                    icon={ExportCurve}
                    label={t('exportRecords.result.shareFile', { name })}
                    onPress={() => actions.shareFile(file)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
