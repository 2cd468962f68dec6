import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectReminderRules } from '../../redux/selectors/notifications';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { RECORD_ICONS } from '../recordForm/recordAppearance';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  const rules = useAppSelector(selectReminderRules);
  const addAction = {
    label: t('reminders.addAction'),
    onPress: () => navigation.navigate('ReminderForm', {}),
  };

  return (
    <Screen
      title={t('reminders.title')}
      footer={rules.length > 0 && <Button {...addAction} icon={Add} />}
    >
      <NotificationPermissionBanner />
      {rules.length === 0 ? (
        <EmptyState
          icon={RECORD_ICONS.reminder_rule}
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={addAction}
        />
      ) : (
        <ListGroup>
          {rules.map((rule) => (
            <ReminderRow key={rule.id} rule={rule} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
