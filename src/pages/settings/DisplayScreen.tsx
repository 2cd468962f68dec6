import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { OptionList } from '../../components/OptionList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPreferences } from '../../redux/selectors/session';
import { updatePreferences } from '../../redux/thunks/session';
import type { Preferences } from '../../services/storage/deviceState';
import { AppearanceOption } from './AppearanceOption';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'ja', 'en'] as const;

export function DisplayScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  function savePreferences(changes: Partial<Preferences>): void {
    dispatch(updatePreferences(changes)).catch(toast.showError);
  }

  return (
    <Screen title={t('settings.display')}>
      <Section title={t('settings.appearance.title')}>
        <Card role="radiogroup" aria-label={t('settings.appearance.title')}>
          <Columns>
            {APPEARANCES.map((appearance) => (
              <AppearanceOption
                key={appearance}
                appearance={appearance}
                isSelected={appearance === preferences.appearance}
                onPress={() => savePreferences({ appearance })}
              />
            ))}
          </Columns>
        </Card>
      </Section>
      <Section title={t('settings.language.title')}>
        <Card>
          <OptionList
            label={t('settings.language.title')}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
            value={preferences.language}
            onChange={(language) => savePreferences({ language })}
          />
        </Card>
      </Section>
    </Screen>
  );
}
