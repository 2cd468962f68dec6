import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';

export function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
      />
      <TextField
        name="businessName"
        label={t('account.businessName')}
        hint={t('account.businessNameHint')}
        isOptional
      />
    </Card>
  );
}
