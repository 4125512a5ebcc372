/** An access code creates the account; after that, only a recovery code applies. */
export function getNextCodeKind(patient: { isActivated: boolean }): 'access' | 'recovery' {
  return patient.isActivated ? 'recovery' : 'access';
}
