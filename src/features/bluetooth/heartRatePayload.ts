import { findMeasurementIssues } from '@senda/domain';
import { createDataView, hasFlag } from './bytes';

const UINT16_RATE_FLAG = 0x01;
const CONTACT_DETECTED_FLAG = 0x02;
const CONTACT_SUPPORTED_FLAG = 0x04;

export function isAcceptedHeartRate(heartRate: number | null): heartRate is number {
  return (
    heartRate !== null &&
    findMeasurementIssues({ type: 'heart_rate', value1: heartRate, value2: null }).length === 0
  );
}

/**
 * Returns the rate of a Heart Rate Measurement (0x2A37), not yet checked for range. Returns null
 * for a truncated frame, for lost skin contact, and for 0, which sensors send before they lock on.
 */
export function decodeHeartRateSample(bytes: Uint8Array): number | null {
  const flags = bytes[0] ?? 0;
  const isUint16 = hasFlag(flags, UINT16_RATE_FLAG);
  const isContactLost =
    hasFlag(flags, CONTACT_SUPPORTED_FLAG) && !hasFlag(flags, CONTACT_DETECTED_FLAG);
  if (isContactLost || bytes.length < (isUint16 ? 3 : 2)) {
    return null;
  }
  const view = createDataView(bytes);
  return (isUint16 ? view.getUint16(1, true) : view.getUint8(1)) || null;
}

/** Returns null when the payload holds no rate that could be stored. */
export function parseHeartRatePayload(bytes: Uint8Array): { heartRate: number } | null {
  const heartRate = decodeHeartRateSample(bytes);
  return isAcceptedHeartRate(heartRate) ? { heartRate } : null;
}

/** Reduces a stream to its median, which a few motion artefacts do not move. */
export function aggregateHeartRate(samples: number[]): number | null {
  const sortedSamples = [...samples].sort((first, second) => first - second);
  const middleIndex = (sortedSamples.length - 1) / 2;
  const lowerSample = sortedSamples[Math.floor(middleIndex)];
  const upperSample = sortedSamples[Math.ceil(middleIndex)];
  return lowerSample === undefined || upperSample === undefined
    ? null
    : Math.round((lowerSample + upperSample) / 2);
}
