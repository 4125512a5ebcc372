export interface CuffReading {
  systolic: number;
  diastolic: number;
  /** `YYYY-MM-DDTHH:mm:ss` on the cuff's clock. */
  deviceTime?: string;
  heartRate?: number;
  userId?: number;
}

/** Three pressures of NaN, as a cuff sends after an aborted measurement. */
export const FAILED_CUFF_PAYLOAD = '00ff07ff07ff07';

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

function encodeDeviceTime(deviceTime: string): number[] {
  const [year = 0, ...otherFields] = deviceTime.split(/\D/).map(Number);
  return [...encodeUint16(year), ...otherFields];
}

/** Encodes a Blood Pressure Measurement (0x2A35) in whole mmHg. */
export function encodeCuffPayload({
  systolic,
  diastolic,
  deviceTime,
  heartRate,
  userId,
}: CuffReading): Uint8Array {
  const meanPressure = Math.round((systolic + 2 * diastolic) / 3);
  const flags =
    (deviceTime ? 0x02 : 0) |
    (heartRate === undefined ? 0 : 0x04) |
    (userId === undefined ? 0 : 0x08);
  return Uint8Array.from([
    flags,
    ...[systolic, diastolic, meanPressure].flatMap(encodeUint16),
    ...(deviceTime ? encodeDeviceTime(deviceTime) : []),
    ...(heartRate === undefined ? [] : encodeUint16(heartRate)),
    ...(userId === undefined ? [] : [userId]),
  ]);
}

/** Encodes a Heart Rate Measurement (0x2A37) from a sensor that reports skin contact. */
export function encodeHeartRatePayload(heartRate: number, hasContact = true): Uint8Array {
  return Uint8Array.of(hasContact ? 0x06 : 0x04, heartRate);
}
