import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@senda/domain';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../shared/ui';

type FieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email.label')}
      invalidMessage={t('email.invalid')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('password.label')}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');
  const limits = { minLength: MIN_PASSWORD_LENGTH };
  return (
    <CurrentPasswordField
      hint={t('password.hint', limits)}
      invalidMessage={error =>
        error.type === 'too_small' ? t('password.tooShort', limits) : undefined
      }
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('code.label')}
      hint={t('code.hint', { length: CODE_LENGTH })}
      invalidMessage={t('code.invalid', { length: CODE_LENGTH })}
      size="large"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3, textAlign: 'center' },
});
