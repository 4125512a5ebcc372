import { findMeasurementIssues } from '@senda/domain';
import moment from 'moment';
import { createDataView, decodeSfloat, hasFlag } from './bytes';
import { isAcceptedHeartRate } from './heartRatePayload';

const KILOPASCAL_FLAG = 0x01;
const TIMESTAMP_FLAG = 0x02;
const PULSE_FLAG = 0x04;
const USER_ID_FLAG = 0x08;
const STATUS_FLAG = 0x10;
const IRREGULAR_PULSE_STATUS = 0x04;

const MANDATORY_LENGTH = 7;
const TIMESTAMP_LENGTH = 7;
const MMHG_PER_KILOPASCAL = 7.50062;

const BEURER_BM85_FLAGS = 0x56;
const BEURER_BM85_LENGTH = 19;
const BEURER_BM85_NAME = /bm\s?85/i;

/** The fields of a Blood Pressure Measurement (0x2A35) in whole mmHg, not yet checked for range. */
export interface BloodPressureFrame {
  systolic: number | null;
  diastolic: number | null;
  heartRate: number | null;
  /** `YYYY-MM-DDTHH:mm:ss` on the monitor's clock; null when absent, unknown or not a real date. */
  deviceTime: string | null;
  /** Empty when the frame has no timestamp. */
  timestampBytes: Uint8Array;
  /** 255 means that the monitor does not know the user. */
  userId: number | null;
  isPulseIrregular: boolean;
}

export interface BloodPressureReading {
  systolic: number;
  diastolic: number;
  heartRate: number | null;
  deviceTime: string | null;
  userId: number | null;
}

/**
 * The Beurer BM85 sends pulse and status big-endian, with a user id that its flags do not announce.
 * Without a name, its flags and length identify it: they contradict each other in the standard.
 */
function isBeurerBm85Frame(bytes: Uint8Array, deviceName?: string): boolean {
  const hasSignature = bytes[0] === BEURER_BM85_FLAGS && bytes.length === BEURER_BM85_LENGTH;
  return hasSignature && (!deviceName || BEURER_BM85_NAME.test(deviceName));
}

function decodeDeviceTime(timestampBytes: Uint8Array): string | null {
  if (timestampBytes.length === 0) {
    return null;
  }
  const view = createDataView(timestampBytes);
  const year = view.getUint16(0, true);
  const time = moment.utc([year, view.getUint8(2) - 1, ...timestampBytes.subarray(3)]);
  // The profile allows the years 1582 to 9999, and 0 for unknown.
  return year >= 1582 && year <= 9999 && time.isValid() ? time.toISOString().slice(0, 19) : null;
}

/** Returns null for a frame shorter than its flags require. Ignores reserved bits and extra bytes. */
export function decodeBloodPressureFrame(
  bytes: Uint8Array,
  deviceName?: string,
): BloodPressureFrame | null {
  const isStandard = !isBeurerBm85Frame(bytes, deviceName);
  const flags = (bytes[0] ?? 0) | (isStandard ? 0 : USER_ID_FLAG);
  const pulseOffset = MANDATORY_LENGTH + (hasFlag(flags, TIMESTAMP_FLAG) ? TIMESTAMP_LENGTH : 0);
  const userIdOffset = pulseOffset + (hasFlag(flags, PULSE_FLAG) ? 2 : 0);
  const statusOffset = userIdOffset + (hasFlag(flags, USER_ID_FLAG) ? 1 : 0);
  if (bytes.length < statusOffset + (hasFlag(flags, STATUS_FLAG) ? 2 : 0)) {
    return null;
  }

  const view = createDataView(bytes);
  const readInteger = (offset: number, factor: number, isLittleEndian: boolean): number | null => {
    const value = decodeSfloat(view.getUint16(offset, isLittleEndian));
    return value === null ? null : Math.round(value * factor);
  };
  const pressureFactor = hasFlag(flags, KILOPASCAL_FLAG) ? MMHG_PER_KILOPASCAL : 1;
  const timestampBytes = bytes.subarray(MANDATORY_LENGTH, pulseOffset);
  const status = hasFlag(flags, STATUS_FLAG) ? view.getUint16(statusOffset, isStandard) : 0;
  return {
    systolic: readInteger(1, pressureFactor, true),
    diastolic: readInteger(3, pressureFactor, true),
    heartRate: hasFlag(flags, PULSE_FLAG) ? readInteger(pulseOffset, 1, isStandard) : null,
    deviceTime: decodeDeviceTime(timestampBytes),
    timestampBytes,
    userId: hasFlag(flags, USER_ID_FLAG) ? view.getUint8(userIdOffset) : null,
    isPulseIrregular: hasFlag(status, IRREGULAR_PULSE_STATUS),
  };
}

/** Returns null when the payload holds no pressures that could be stored. */
export function parseBloodPressurePayload(
  bytes: Uint8Array,
  deviceName?: string,
): BloodPressureReading | null {
  const frame = decodeBloodPressureFrame(bytes, deviceName);
  if (!frame?.systolic || !frame.diastolic) {
    return null;
  }
  const { systolic, diastolic, deviceTime, userId } = frame;
  const values = { type: 'systolic_diastolic', value1: systolic, value2: diastolic } as const;
  if (findMeasurementIssues(values).length > 0) {
    return null;
  }
  const heartRate = isAcceptedHeartRate(frame.heartRate) ? frame.heartRate : null;
  return { systolic, diastolic, heartRate, deviceTime, userId };
}
