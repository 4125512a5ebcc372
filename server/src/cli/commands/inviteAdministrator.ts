import { professionalRoleSchema, staffInputSchema } from '@senda/domain';
import { z } from 'zod';
import { inviteStaffMember } from '../../modules/staff/staffMembers';
import { findCentreId } from '../findCentreId';
import { parseOptions } from '../parseOptions';
import { printInvitation } from '../printInvitation';
import { runCommand } from '../runCommand';

const USAGE = `Usage: npm run administrator:invite --prefix server -- --name FULL_NAME \\
  [--role pharmacist|physician|nurse] [--centre ID_OR_NAME]`;

const optionsSchema = z.object({
  name: staffInputSchema.shape.name,
  role: professionalRoleSchema.default('pharmacist'),
  centre: z.string().optional(),
});

// For a centre in which no administrator can sign in to issue a code from the console.
await runCommand(async services => {
  const { name, role, centre } = parseOptions(process.argv.slice(2), optionsSchema, USAGE);
  const centreId = await findCentreId(services, centre);
  const { invitation } = await inviteStaffMember(services, centreId, {
    name,
    role,
    isAdministrator: true,
  });
  printInvitation(name, invitation);
});
