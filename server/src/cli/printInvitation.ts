import { formatCode } from '@senda/domain';
import type { IssuedCode } from '../modules/auth/codes';

export function printInvitation(name: string, invitation: IssuedCode): void {
  console.log(`Invitation code for ${name}: ${formatCode(invitation.code)}`);
  console.log(
    `Enter it at ${new URL('/web/invitation', process.env.PUBLIC_URL).href} before ${invitation.expiresAt}. It is not shown again.`,
  );
}
