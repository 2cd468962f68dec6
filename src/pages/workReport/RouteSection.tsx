import { useFormikContext } from 'formik';
import ArchiveAdd from 'iconsax-react-nativejs/dist/esm/ArchiveAdd';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../redux/hooks';
import { selectRouteTemplates } from '../../redux/selectors/routeTemplates';
import { SaveTemplateSheet } from '../routeTemplates/SaveTemplateSheet';
import type { ReportFormValues } from './reportForm';

const COLLAPSED_TEMPLATE_COUNT = 5;

export function RouteSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<ReportFormValues>();
  const templates = useAppSelector(selectRouteTemplates);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visibleTemplates = templates.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_TEMPLATE_COUNT || id === values.templateId,
  );
  const routeText = values.routeText.trim();
  const isNewRoute =
    routeText !== '' && templates.every(({ data }) => data.routeText !== routeText);

  function applyTemplate(templateId: string, templateText: string): void {
    void setValues({ ...values, templateId, routeText: templateText });
  }

  return (
    <Section title={t('workReport.sections.route')}>
      <Card>
        {templates.length > 0 && (
          <ChipGroup>
            {visibleTemplates.map(({ id, data }) => (
              <Chip
                key={id}
                role="radio"
                label={data.name}
                isSelected={id === values.templateId}
                onPress={() => applyTemplate(id, data.routeText)}
              />
            ))}
            {visibleTemplates.length < templates.length && (
              <Chip
                label={t('workReport.route.showMore', {
                  hiddenCount: templates.length - visibleTemplates.length,
                })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </ChipGroup>
        )}
        <TextField
          name="routeText"
          label={t('routeTemplates.route')}
          isLabelHidden
          multiline
          placeholder={t('routeTemplates.routePlaceholder')}
          onChangeText={() => void setFieldValue('templateId', null, false)}
        />
        {isNewRoute && (
          <Button
            label={t('routeTemplates.saveAs')}
            icon={ArchiveAdd}
            variant="secondary"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      {isSheetOpen && (
        <SaveTemplateSheet
          routeText={routeText}
          onSaved={applyTemplate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
