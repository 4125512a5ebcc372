import type { Language } from '@senda/domain';

/** A code that the server has just returned, with the person it is for. */
export interface IssuedCode {
  purpose: 'access' | 'recovery' | 'invitation' | 'staffRecovery';
  code: string;
  expiresAt: string;
  name: string;
  /** The language of the printed handout. */
  language: Language;
}
