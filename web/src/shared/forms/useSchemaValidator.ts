import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

const LANGUAGE_SUFFIX = /\.(en|es)$/;

type Issue = z.core.$ZodIssue;

/** Messages by dotted field path, as `@mantine/form` takes them. */
export type FieldErrors = Record<string, string>;

function isBlank(input: unknown): boolean {
  return input === '' || input === null || input === undefined;
}

function describeIssue(issue: Issue, t: TFunction): string {
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const count = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
    if (issue.origin === 'string') {
      return t(`validation.${issue.code}.string`, { count });
    }
    if (issue.origin === 'array') {
      return t(`validation.${issue.code}.array`, { count });
    }
    return t(`validation.${issue.code}.${issue.inclusive ? 'inclusive' : 'exclusive'}`, { count });
  }
  const isEmail = issue.code === 'invalid_format' && issue.format === 'email';
  return t(isEmail ? 'validation.email' : 'validation.invalid');
}

/**
 * Adapts a domain schema to `useForm({ validate })`, with translated messages.
 * `messages` replaces the generic text for a field that is filled in but invalid, by dotted path.
 */
export function useSchemaValidator(
  schema: z.ZodType,
  messages?: FieldErrors,
): (values: unknown) => FieldErrors {
  const { t } = useTranslation();

  return useCallback(
    values => {
      const errors: FieldErrors = {};
      for (const issue of schema.safeParse(values, { reportInput: true }).error?.issues ?? []) {
        // A LocalizedText is one field, so an issue in either language belongs to it.
        const path = issue.path.join('.').replace(LANGUAGE_SUFFIX, '');
        errors[path] ??= isBlank(issue.input)
          ? t('validation.required')
          : (messages?.[path] ?? describeIssue(issue, t));
      }
      return errors;
    },
    [schema, messages, t],
  );
}
