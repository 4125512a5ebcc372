import {
  Anchor,
  PasswordInput,
  TextInput,
  type PasswordInputProps,
  type TextInputProps,
} from '@mantine/core';
import { MIN_PASSWORD_LENGTH } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function CodeInput(props: TextInputProps): ReactNode {
  return (
    <TextInput
      size="md"
      placeholder="XXXX-XXXX"
      autoComplete="off"
      autoCapitalize="characters"
      spellCheck={false}
      autoFocus
      {...props}
    />
  );
}

export function NewPasswordInput(props: PasswordInputProps): ReactNode {
  const { t } = useTranslation('auth');

  return (
    <PasswordInput
      label={t('fields.newPassword')}
      description={t('fields.newPasswordHint', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function SignInLink(): ReactNode {
  const { t } = useTranslation('auth');

  return (
    <Anchor component={Link} to="/sign-in" fw={600} py="xs" ta="center">
      {t('signIn.back')}
    </Anchor>
  );
}
