import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { CHECKLIST } from '../../domain/inspection/checklist';
import { useFormatter } from '../../i18n/useFormatter';
import { ChecklistRow } from './ChecklistRow';
import type { InspectionFormValues } from './inspectionForm';

const INDEXED_ITEMS = CHECKLIST.map((item, index) => ({ ...item, index }));
const LEGAL_LOCATIONS = ['engine_bay', 'exterior', 'driver_seat'] as const;

export function Checklist(): ReactElement {
  const { t } = useTranslation();
  const { language, joinParts } = useFormatter();
  const { answers } = useFormikContext<InspectionFormValues>().values;

  const sections = [
    ...LEGAL_LOCATIONS.map((location) => ({
      title: joinParts(t('inspection.groups.legal'), t(`inspection.locations.${location}`)),
      items: INDEXED_ITEMS.filter((item) => item.group === 'legal' && item.location === location),
    })),
    {
      title: t('inspection.groups.recommended'),
      items: INDEXED_ITEMS.filter((item) => item.group === 'recommended'),
    },
  ];

  return (
    <>
      {sections.map(({ title, items }) => {
        const answeredCount = items.filter(({ index }) => answers[index]?.result).length;
        return (
          <Section key={title} title={title} detail={`${answeredCount} / ${items.length}`}>
            <ListGroup>
              {items.map(({ code, index, label }) => (
                <ChecklistRow key={code} index={index} label={label[language]} />
              ))}
            </ListGroup>
          </Section>
        );
      })}
    </>
  );
}
