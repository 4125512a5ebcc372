import { isDeepStrictEqual } from 'node:util';
import type { Centre, CentreSettingsInput, LocalizedText, SetupCompletion } from '@senda/domain';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { writeCentreData } from '../content/centreWrite';
import { getCentre } from './centreRecord';
import type { CentreSettings } from './schemas';

export async function getCentreSettings(
  database: Database,
  centreId: string,
): Promise<CentreSettings> {
  const row = await database.centre.findUniqueOrThrow({ where: { id: centreId } });
  return {
    ...(await getCentre(database, centreId)),
    redAlertDueMinutes: row.redAlertDueMinutes,
    amberAlertDueMinutes: row.amberAlertDueMinutes,
    isTotpRequired: row.isTotpRequired,
    contentApprovedAt: toNullableInstant(row.contentApprovedAt),
    contentApprovedBy: row.contentApprovedBy,
  };
}

export async function updateCentreSettings(
  services: Services,
  centreId: string,
  changes: Partial<CentreSettingsInput>,
): Promise<void> {
  await writeCentreData(services, centreId, ({ transaction }) =>
    transaction.centre.update({ where: { id: centreId }, data: changes }),
  );
}

/** Publishes the next version, which every patient is asked to accept. An unchanged text is not one. */
export async function publishConsentTerms(
  services: Services,
  centreId: string,
  text: LocalizedText,
): Promise<void> {
  await writeCentreData(services, centreId, async ({ transaction, now }) => {
    const { consentVersion, consentTerms } = await getCentre(transaction, centreId);
    if (consentVersion > 0 && isDeepStrictEqual(consentTerms, text)) {
      return;
    }
    const version = consentVersion + 1;
    await transaction.centre.update({
      where: { id: centreId },
      data: {
        consentVersion: version,
        consentTerms: { create: { version, text, publishedAt: now } },
      },
    });
  });
}

function createSetupError(missingValue: string): ApiError {
  return new ApiError(409, 'centre_setup_incomplete', `The centre has no ${missingValue}`);
}

function requirePatientInformation(
  centre: Pick<Centre, 'urgentPhone' | 'emergencyPhone' | 'consentVersion'>,
): void {
  if (centre.urgentPhone === '' || centre.emergencyPhone === '') {
    throw createSetupError('urgentPhone or emergencyPhone');
  }
  if (centre.consentVersion === 0) {
    throw createSetupError('published consent terms');
  }
}

export async function completeCentreSetup(
  services: Services,
  centreId: string,
  completion: SetupCompletion,
): Promise<void> {
  await writeCentreData(services, centreId, async ({ transaction, now }) => {
    const centre = await transaction.centre.findUniqueOrThrow({ where: { id: centreId } });
    if (centre.contentApprovedAt) {
      throw new ApiError(409, 'centre_setup_complete', 'The starter content is already approved');
    }
    requirePatientInformation(centre);
    await transaction.centre.update({
      where: { id: centreId },
      data: { ...completion, contentApprovedAt: now },
    });
  });
}

/** No patient may get unapproved guidance, or an urgent screen without a number to call. */
export async function requireCompletedSetup(database: Database, centreId: string): Promise<void> {
  const centre = await database.centre.findUniqueOrThrow({ where: { id: centreId } });
  requirePatientInformation(centre);
  if (!centre.contentApprovedAt) {
    throw createSetupError('approval of its starter content');
  }
}
