import { HOUR_MS, resolveDeviceTimeZone, type Language } from '@senda/domain';
import { z } from 'zod';
import { readSignedToken, signToken } from '../../access/signedTokens';
import type { Services } from '../../services';
import { startPatientSchedule } from '../schedule/patientSchedule';
import { writePatientData } from '../sync/patientWrite';
import { createUser } from './accounts';
import { consumeCode, createInvalidCodeError } from './codes';
import { verifyCode, type CodeAttempt } from './codeVerification';
import { hashPassword, requirePassword } from './passwords';

const ACTIVATION_TOKEN_LIFETIME_MS = HOUR_MS;

const activationClaimsSchema = z.object({ codeId: z.string(), patientId: z.string() });

interface Registration {
  activationToken: string;
  email: string;
  password: string;
  timeZone: string;
  language?: Language;
}

/** Checks an access code. It stays unused until registration, so an abandoned form costs nothing. */
export async function startActivation(
  services: Services,
  attempt: CodeAttempt,
): Promise<{ activationToken: string; centreName: string }> {
  const { id: codeId, patient } = await verifyCode(services, 'access', attempt);
  if (!patient || patient.userId) {
    throw createInvalidCodeError();
  }
  const expiresAt = new Date(services.clock.now().getTime() + ACTIVATION_TOKEN_LIFETIME_MS);
  const activationToken = await signToken(
    { codeId, patientId: patient.id },
    services.config.keys.activationToken,
    expiresAt,
  );
  return { activationToken, centreName: patient.centre.name };
}

/** Creates the patient's account and returns its user id. */
export async function registerPatient(
  services: Services,
  registration: Registration,
): Promise<string> {
  const { activationToken, email, password, timeZone, language } = registration;
  const claims = await readSignedToken(
    activationToken,
    services.config.keys.activationToken,
    activationClaimsSchema,
    services.clock.now(),
  );
  if (!claims) {
    throw createInvalidCodeError();
  }

  // A phone that lost the response sends the same registration again.
  const existingUser = await services.prisma.user.findFirst({
    where: { email, patient: { id: claims.patientId } },
  });
  if (existingUser) {
    await requirePassword(services, existingUser.id, password);
    return existingUser.id;
  }

  const passwordHash = await hashPassword(password);
  return writePatientData(services, claims.patientId, async write => {
    if (write.patient.userId) {
      throw createInvalidCodeError();
    }
    await consumeCode(write.transaction, claims.codeId, write.now);
    const userId = await createUser(write.transaction, email, passwordHash, write.now);
    await write.transaction.patient.update({
      where: { id: claims.patientId },
      data: { userId, language },
    });
    await startPatientSchedule(
      write,
      resolveDeviceTimeZone(timeZone, write.patient.timeZone, write.now),
    );
    return userId;
  });
}
