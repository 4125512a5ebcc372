import { MEASUREMENT_PROTOCOL_KEY, mergeThresholds, type MeasurementProtocol } from '@senda/domain';
import { getContentVersion } from '../content/publishedContent';
import type { PatientReader } from '../sync/patientStatements';

/**
 * Returns the current protocol, made as strict as each of `appliedVersions`: whatever an offline
 * phone told the patient to call about must also reach the team as an alert.
 */
export async function loadProtocol(
  { database, patient }: PatientReader,
  appliedVersions: (number | undefined)[] = [],
): Promise<MeasurementProtocol> {
  const loadVersion = async (version?: number): Promise<MeasurementProtocol | undefined> =>
    (
      await getContentVersion(
        database,
        patient,
        'measurementProtocol',
        MEASUREMENT_PROTOCOL_KEY,
        version,
      )
    )?.body;

  const protocol = await loadVersion();
  if (!protocol) {
    throw new Error(`Centre ${patient.centreId} has no published measurementProtocol`);
  }
  let { thresholds } = protocol;
  for (const version of new Set(appliedVersions)) {
    thresholds = mergeThresholds(
      thresholds,
      (await loadVersion(version))?.thresholds ?? thresholds,
    );
  }
  return { ...protocol, thresholds };
}
