import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';

export function EmailField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      icon={Sms}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
