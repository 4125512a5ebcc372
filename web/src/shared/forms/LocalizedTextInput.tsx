import { Input, Text, Textarea, TextInput } from '@mantine/core';
import {
  createEmptyText,
  findMissingLanguages,
  LANGUAGE_NAMES,
  LANGUAGES,
  type LocalizedText,
} from '@senda/domain';
import { useId, type ChangeEvent, type ReactNode } from 'react';
import classes from './LocalizedTextInput.module.css';

interface LocalizedTextInputProps {
  label: string;
  description?: string;
  multiline?: boolean;
  minRows?: number;
  maxLength?: number;
  disabled?: boolean;
  value?: LocalizedText;
  error?: ReactNode;
  'data-path'?: string;
  onChange: (value: LocalizedText) => void;
}

/** One field a language, named "Label (English)". Spread `form.getInputProps(path)` onto it. */
export function LocalizedTextInput({
  label,
  description,
  multiline = false,
  minRows = 2,
  maxLength,
  disabled,
  value = createEmptyText(),
  error,
  'data-path': path,
  onChange,
}: LocalizedTextInputProps): ReactNode {
  const errorId = useId();
  const isComplete = findMissingLanguages(value).length === 0;

  return (
    <fieldset
      className={classes.fieldset}
      data-path={path}
      aria-describedby={error ? errorId : undefined}
    >
      <Input.Label labelElement="div" component="legend" p={0}>
        {label}
      </Input.Label>
      {description && <Input.Description mb={6}>{description}</Input.Description>}
      <div className={classes.fields}>
        {LANGUAGES.map(language => {
          const inputProps = {
            'aria-label': `${label} (${LANGUAGE_NAMES[language]})`,
            lang: language,
            maxLength,
            disabled,
            value: value[language],
            error: Boolean(error) && (isComplete || value[language].trim() === ''),
            classNames: { section: classes.languageTag },
            leftSection: (
              <Text span fz={11} fw={700} c="dimmed" tt="uppercase" aria-hidden>
                {language}
              </Text>
            ),
            onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
              onChange({ ...value, [language]: event.currentTarget.value }),
          };
          return multiline ? (
            <Textarea key={language} autosize minRows={minRows} maxRows={16} {...inputProps} />
          ) : (
            <TextInput key={language} {...inputProps} />
          );
        })}
      </div>
      {error && (
        <Input.Error id={errorId} mt={5}>
          {error}
        </Input.Error>
      )}
    </fieldset>
  );
}
