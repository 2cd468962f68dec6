import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EXPIRY_RULES } from '../../domain/expiries/expiryStatus';
import { EXPIRY_KINDS } from '../../domain/records/schemas/expiryItemSchema';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../redux/hooks';
import { selectTrackedExpiries } from '../../redux/selectors/expiries';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { RECORD_ICONS } from '../recordForm/recordAppearance';
import { NotificationPermissionBanner } from '../reminders/NotificationPermissionBanner';
import { EXPIRY_ICONS } from './expiryAppearance';
import { ExpiryCard } from './ExpiryCard';

export function ExpiriesScreen({ navigation }: ScreenProps<'Expiries'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const expiries = useAppSelector(selectTrackedExpiries);
  const untrackedKinds = EXPIRY_KINDS.filter(
    (kind) => !expiries.some(({ record }) => record.data.kind === kind),
  );

  return (
    <Screen
      title={t('expiries.title')}
      footer={
        <Button
          label={t('expiries.add')}
          icon={Add}
          onPress={() => navigation.navigate('ExpiryForm', {})}
        />
      }
    >
      {expiries.length === 0 ? (
        <EmptyState
          icon={RECORD_ICONS.expiry_item}
          title={t('expiries.empty.title')}
          message={t('expiries.empty.message')}
        />
      ) : (
        <NotificationPermissionBanner />
      )}
      {expiries.map((expiry) => (
        <ExpiryCard key={expiry.record.id} expiry={expiry} today={today} />
      ))}
      {untrackedKinds.length > 0 && (
        <Section title={t('expiries.untracked')}>
          <ListGroup>
            {untrackedKinds.map((kind) => (
              <ListRow
                key={kind}
                icon={EXPIRY_ICONS[kind]}
                title={t(`expiries.kinds.${kind}`)}
                subtitle={t('expiries.warningStart', {
                  dayCount: EXPIRY_RULES[kind].warningDayCount,
                })}
                onPress={() => navigation.navigate('ExpiryForm', { kind })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
