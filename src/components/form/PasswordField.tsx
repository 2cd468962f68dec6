import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          icon={isVisible ? EyeSlash : Eye}
          variant="plain"
          tone="neutral"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
