import { formatCode } from '@senda/domain';
import { issueCode } from '../../src/modules/auth/codes';
import type { Services } from '../../src/services';
import { insertUnactivatedPatient } from '../factories';
import { DEMO_CENTRE_ID } from './seed';
import { DEMO_STAFF } from './staff';

export const NEW_PATIENT = { name: 'Lucía Herrera', birthDate: '1960-05-14' };

/** Returns an unused access code for `NEW_PATIENT`, whose record is created again once activated. */
export async function issueDemoAccessCode(services: Services): Promise<string> {
  const { prisma } = services;
  const where = { centreId: DEMO_CENTRE_ID, name: NEW_PATIENT.name };
  const pharmacist = await prisma.professional.findFirstOrThrow({
    where: { user: { email: DEMO_STAFF.pharmacist.email } },
  });
  const patient =
    (await prisma.patient.findFirst({
      where: { ...where, userId: null, birthDate: new Date(NEW_PATIENT.birthDate) },
    })) ??
    (await insertUnactivatedPatient(services, DEMO_CENTRE_ID, {
      ...NEW_PATIENT,
      recordNumber: String(107_000 + (await prisma.patient.count({ where }))),
      careTeam: [pharmacist.id],
    }));
  const { code } = await issueCode(services, prisma, 'access', { patientId: patient.id });
  return formatCode(code);
}
