import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectRouteTemplates } from '../../redux/selectors/routeTemplates';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { getSyncBadge, RECORD_ICONS } from '../recordForm/recordAppearance';

export function RouteTemplatesScreen({ navigation }: ScreenProps<'RouteTemplates'>): ReactElement {
  const { t } = useTranslation();
  const templates = useAppSelector(selectRouteTemplates);
  const isEmpty = templates.length === 0;
  const addAction = {
    label: t('routeTemplates.add'),
    onPress: () => navigation.navigate('RouteTemplateForm', {}),
  };

  return (
    <Screen
      title={t('routeTemplates.title')}
      subtitle={isEmpty ? undefined : t('routeTemplates.order')}
      footer={!isEmpty && <Button {...addAction} icon={Add} />}
    >
      {isEmpty && (
        <EmptyState
          icon={RECORD_ICONS.route_template}
          title={t('routeTemplates.empty.title')}
          message={t('routeTemplates.empty.message')}
          action={addAction}
        />
      )}
      {templates.map((template) => (
        <ListRow
          key={template.id}
          icon={RECORD_ICONS.route_template}
          title={template.data.name}
          subtitle={template.data.routeText}
          badges={[getSyncBadge(t, template)]}
          onPress={() => navigation.navigate('RouteTemplateForm', { templateId: template.id })}
        />
      ))}
    </Screen>
  );
}
