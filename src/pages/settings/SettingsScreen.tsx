import Brush2 from 'iconsax-react-nativejs/dist/esm/Brush2';
import MessageText from 'iconsax-react-nativejs/dist/esm/MessageText';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/session';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { SignOutRow } from '../account/SignOutRow';
import { RECORD_ICONS } from '../recordForm/recordAppearance';
import { NotificationPermissionBanner } from '../reminders/NotificationPermissionBanner';
import { SyncStatusRow } from '../syncStatus/SyncStatusRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const { appVersion } = useServices();
  const { navigate } = useRootNavigation();
  const user = useAppSelector(selectUser);

  return (
    <Screen isRoot title={t('common.tabs.settings')}>
      <NotificationPermissionBanner />
      <ListGroup>
        <ListRow
          icon={Profile}
          title={user?.displayName || t('account.profile')}
          subtitle={joinParts(user?.businessName, user?.email)}
          onPress={() => navigate('Profile')}
        />
        <SyncStatusRow />
      </ListGroup>
      <Section title={t('settings.sections.work')}>
        <ListGroup>
          <ListRow
            icon={RECORD_ICONS.reminder_rule}
            title={t('settings.reminders')}
            onPress={() => navigate('Reminders')}
          />
          <ListRow
            icon={RECORD_ICONS.expiry_item}
            title={t('settings.expiries')}
            onPress={() => navigate('Expiries')}
          />
          <ListRow
            icon={RECORD_ICONS.vehicle}
            title={t('vehicles.title')}
            onPress={() => navigate('Vehicles')}
          />
          <ListRow
            icon={RECORD_ICONS.route_template}
            title={t('settings.routeTemplates')}
            onPress={() => navigate('RouteTemplates')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.app')}>
        <ListGroup>
          <ListRow
            icon={Brush2}
            title={t('settings.display')}
            onPress={() => navigate('Display')}
          />
          <ListRow
            icon={MessageText}
            title={t('settings.feedback')}
            onPress={() => navigate('Feedback')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.account')}>
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('account.deletion.action')}
            onPress={() => navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
      <AppText variant="caption" tone="neutral" align="center">
        {`${t('settings.version', { version: appVersion })}\n${t('settings.disclaimer')}`}
      </AppText>
    </Screen>
  );
}
