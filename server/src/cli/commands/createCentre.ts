import {
  centreSettingsInputSchema,
  languageSchema,
  professionalRoleSchema,
  staffInputSchema,
  timeZoneSchema,
} from '@senda/domain';
import { z } from 'zod';
import { starterContent } from '../../modules';
import { createCentre } from '../../modules/centres/createCentre';
import { parseOptions } from '../parseOptions';
import { printInvitation } from '../printInvitation';
import { runCommand } from '../runCommand';

const USAGE = `Usage: npm run centre:create --prefix server -- --name NAME --time-zone IANA_ZONE \\
  --administrator FULL_NAME [--role pharmacist|physician|nurse] [--language en|es]`;

const optionsSchema = z.object({
  name: centreSettingsInputSchema.shape.name,
  'time-zone': timeZoneSchema,
  administrator: staffInputSchema.shape.name,
  role: professionalRoleSchema.default('pharmacist'),
  language: languageSchema.default('en'),
});

await runCommand(async services => {
  const options = parseOptions(process.argv.slice(2), optionsSchema, USAGE);
  const { centreId, invitation } = await createCentre(
    services,
    {
      name: options.name,
      timeZone: options['time-zone'],
      language: options.language,
      administrator: { name: options.administrator, role: options.role },
    },
    starterContent,
  );
  console.log(`Created centre "${options.name}" with id ${centreId}.`);
  printInvitation(options.administrator, invitation);
});
