import { findMissingLanguages, LANGUAGES, type LocalizedText } from '../common';
import type { ContentIssue } from './definitions';

type IssueOf<Code extends string> = ContentIssue & { code: Code };

export function createIssueIf<Code extends string>(
  isInvalid: boolean,
  code: Code,
  path: string,
): IssueOf<Code>[] {
  return isInvalid ? [{ code, path }] : [];
}

export function checkRequiredText(
  text: LocalizedText,
  path: string,
): IssueOf<'missing_translation'>[] {
  return createIssueIf(findMissingLanguages(text).length > 0, 'missing_translation', path);
}

/** Accepts `text` when it is complete or empty in every language. */
export function checkOptionalText(
  text: LocalizedText,
  path: string,
): IssueOf<'missing_translation'>[] {
  const isEmpty = findMissingLanguages(text).length === LANGUAGES.length;
  return isEmpty ? [] : checkRequiredText(text, path);
}

export function isSameText(text: LocalizedText, otherText: LocalizedText): boolean {
  return LANGUAGES.every(language => text[language].trim() === otherText[language].trim());
}
