import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { AppText } from './src/components/AppText';
import { ServicesContext } from './src/hooks/useServices';
import { createI18n } from './src/i18n/createI18n';
import type { Services } from './src/services/Services';

const i18n = createI18n('ja');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <AppText variant="title">{i18n.t('common.appName')}</AppText>
      </I18nextProvider>
    </ServicesContext>
  );
}
