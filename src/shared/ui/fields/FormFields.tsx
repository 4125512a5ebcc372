import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField, type DateFieldProps, type TimeFieldProps } from './PickerFields';
import { TextField, type TextFieldProps } from './TextField';

/** `setError(name, { type: TRANSLATED_ERROR, message })` shows `message` as it is. */
export const TRANSLATED_ERROR = 'translated';

interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema rejects the value. A schema's own messages are not for users. */
  invalidMessage?: string | ((error: FieldError) => string | undefined);
}

type FormFieldProps<Props, Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'ref'>;

interface FormField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  error: string | undefined;
}

function useFormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
}: FormBinding<Values, Output>): FormField<Values> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  function getMessage(error: FieldError): string | undefined {
    if (error.type === TRANSLATED_ERROR) {
      return error.message;
    }
    const message = typeof invalidMessage === 'function' ? invalidMessage(error) : invalidMessage;
    if (message) {
      return message;
    }
    if (!field.value) {
      return t('fields.required');
    }
    return t(error.type === 'too_big' ? 'fields.tooLong' : 'fields.invalid');
  }

  return { field, error: fieldState.error && getMessage(fieldState.error) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  onChangeText,
  ...fieldProps
}: FormFieldProps<TextFieldProps, Values, Output>): ReactElement {
  const { field, error } = useFormField({ control, name, invalidMessage });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={error}
      onBlur={onBlur}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormFieldProps<DateFieldProps, Values, Output>): ReactElement {
  const { field, error } = useFormField({ control, name, invalidMessage });
  return <DateField value={field.value} error={error} onChange={field.onChange} {...fieldProps} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormFieldProps<TimeFieldProps, Values, Output>): ReactElement {
  const { field, error } = useFormField({ control, name, invalidMessage });
  return <TimeField value={field.value} error={error} onChange={field.onChange} {...fieldProps} />;
}
