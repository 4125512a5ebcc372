import { DAY_MS } from '@senda/domain';
import { FAKE_CHEST_STRAP, FAKE_CUFF } from '../../../test/bluetooth/fakeBluetooth';
import {
  encodeCuffPayload,
  encodeHeartRatePayload,
  FAILED_CUFF_PAYLOAD,
} from '../../../test/bluetooth/payloads';
import { createMeasurementServices } from '../../../test/measurements';
import { signInPatient, TEST_PATIENT } from '../../../test/server';
import { createMonitorImporter, type ImportOutcome } from './monitorImporter';
import type { Monitor } from './monitorProfiles';
import { HEART_RATE_SAMPLE_COUNT, runMonitorSession, SESSION_TIMEOUTS_MS } from './monitorSession';

const BEURER_CUFF: Monitor = { ...FAKE_CUFF, name: 'Beurer BM85' };
const USER_0_PAYLOAD = '566a0047000000ea07080b121f00003f000000';
const USER_1_PAYLOAD = '56710049000000ea07080b1438000041010000';
const HIGH_READING = { systolic: 185, diastolic: 95 };

async function createScenario(monitor = FAKE_CUFF) {
  const services = await createMeasurementServices();
  const core = await signInPatient(services);
  const outcomes: ImportOutcome[] = [];
  services.bluetooth.setMonitorsInRange([monitor]);

  function createImporter() {
    return createMonitorImporter({
      core,
      services,
      monitor,
      patient: TEST_PATIENT,
      onOutcome: outcome => outcomes.push(outcome),
      onPairingChange: jest.fn(),
    });
  }

  function runSession({ signal = new AbortController().signal, onConnected = () => {} } = {}) {
    return runMonitorSession({
      services,
      monitor,
      importer: createImporter(),
      signal,
      onConnected,
      onHeartRateSamples: jest.fn(),
    });
  }

  return {
    core,
    services,
    runSession,
    assignPatientUser: (userId: number | null) => createImporter().assignPatientUser(userId),
    transferPayloads: (payloads: (Uint8Array | string)[]) => {
      services.bluetooth.emitPayloads(monitor.id, payloads);
      services.bluetooth.emitDisconnection(monitor.id);
      return runSession();
    },
    listOutcomeKinds: () => outcomes.map(outcome => outcome.kind),
    listMeasurements: (groupKey?: string) =>
      core.records.getStore().listRecords('measurement', { groupKey }),
  };
}

afterEach(() => jest.useRealTimers());

describe('a blood-pressure session', () => {
  it('imports every stored reading, in the order sent', async () => {
    const { transferPayloads, listMeasurements } = await createScenario();

    await transferPayloads(
      [{ systolic: 120, diastolic: 80 }, { systolic: 130, diastolic: 85 }, HIGH_READING].map(
        encodeCuffPayload,
      ),
    );

    expect(await listMeasurements()).toMatchObject([
      { value1: 120, source: 'device', finding: null },
      { value1: 130, finding: null },
      { value1: 185, finding: 'high_blood_pressure' },
    ]);
  });

  it('stores a timestamped reading once over two sessions', async () => {
    const { services, transferPayloads, listMeasurements } = await createScenario();
    const payload = '167d0050006600e10701100c273640000000';

    await transferPayloads([payload]);
    services.clock.advanceBy(DAY_MS);
    await transferPayloads([payload]);

    expect((await listMeasurements()).map(({ type }) => type).sort()).toEqual([
      'heart_rate',
      'systolic_diastolic',
    ]);
  });

  it.each([
    ['at once as a duplicate', 0, 1],
    ['on the next day as a new reading', DAY_MS, 2],
  ])(
    'treats equal bytes without a timestamp, sent again %s',
    async (_description, delayMs, expectedCount) => {
      const { services, transferPayloads, listMeasurements } = await createScenario();

      await transferPayloads([encodeCuffPayload(HIGH_READING)]);
      services.clock.advanceBy(delayMs);
      await transferPayloads([encodeCuffPayload(HIGH_READING)]);

      expect(await listMeasurements()).toHaveLength(expectedCount);
    },
  );

  it("reads the cuff's clock in the patient's time zone", async () => {
    const { transferPayloads, listMeasurements } = await createScenario();

    await transferPayloads([
      encodeCuffPayload({ ...HIGH_READING, deviceTime: '2027-01-09T08:30:05' }),
    ]);

    expect(await listMeasurements()).toMatchObject([
      { takenAt: '2027-01-09T07:30:05.000Z', isTimeUncertain: false },
    ]);
  });

  it.each([
    '2099-01-01T00:00:00',
    '9999-12-31T23:59:59',
    '1970-01-04T10:00:00',
    '0000-00-00T00:00:00',
    '2027-02-31T09:00:00',
  ])('keeps a high reading stamped %s at receipt time, marked uncertain', async deviceTime => {
    const { services, transferPayloads, listMeasurements } = await createScenario();

    await transferPayloads([encodeCuffPayload({ ...HIGH_READING, deviceTime })]);

    expect(await listMeasurements()).toMatchObject([
      {
        takenAt: services.clock.now().toISOString(),
        isTimeUncertain: true,
        finding: 'high_blood_pressure',
      },
    ]);
  });

  it.each([
    ['failedReading', FAILED_CUFF_PAYLOAD],
    ['rejected', encodeCuffPayload({ systolic: 261, diastolic: 120, heartRate: 80 })],
  ])('reports %s and stores nothing', async (expectedKind, payload) => {
    const { transferPayloads, listOutcomeKinds, listMeasurements } = await createScenario();

    await transferPayloads([payload]);

    expect(listOutcomeKinds()).toEqual([expectedKind]);
    expect(await listMeasurements()).toEqual([]);
  });

  it('reports a reading that a full disk could not take', async () => {
    const { services, transferPayloads, listOutcomeKinds } = await createScenario();
    services.sqlDriver.isDiskFull = true;

    await transferPayloads([encodeCuffPayload(HIGH_READING)]);

    expect(listOutcomeKinds()).toEqual(['saveFailed']);
  });
});

describe('a cuff with two users', () => {
  it('stores nothing until the patient says which user they are', async () => {
    const { transferPayloads, listMeasurements } = await createScenario(BEURER_CUFF);

    await transferPayloads([USER_0_PAYLOAD, USER_1_PAYLOAD]);

    expect(await listMeasurements()).toEqual([]);
  });

  it("imports the patient's waiting reading and reports the other user's", async () => {
    const { transferPayloads, assignPatientUser, listMeasurements, listOutcomeKinds } =
      await createScenario(BEURER_CUFF);
    await transferPayloads([USER_0_PAYLOAD, USER_1_PAYLOAD]);

    await assignPatientUser(0);

    expect(await listMeasurements('systolic_diastolic')).toMatchObject([
      { value1: 106, value2: 71 },
    ]);
    expect(listOutcomeKinds()).toContain('otherUser');
  });

  it('retains a waiting reading that could not be saved', async () => {
    const { core, transferPayloads, assignPatientUser, listMeasurements } = await createScenario();
    await transferPayloads([encodeCuffPayload({ ...HIGH_READING, userId: 1 })]);
    jest.spyOn(core, 'enqueueOperation').mockRejectedValueOnce(new Error('disk I/O error'));
    await assignPatientUser(1);

    await assignPatientUser(1);

    expect(await listMeasurements()).toMatchObject([{ value1: 185 }]);
  });

  it('retains equal waiting readings from different days', async () => {
    const { services, transferPayloads, assignPatientUser, listMeasurements } =
      await createScenario();
    const payload = encodeCuffPayload({ ...HIGH_READING, userId: 1 });
    await transferPayloads([payload]);
    services.clock.advanceBy(DAY_MS);
    await transferPayloads([payload]);

    await assignPatientUser(1);

    expect(await listMeasurements()).toHaveLength(2);
  });

  it('remembers the user for the next session', async () => {
    const { transferPayloads, assignPatientUser, listMeasurements } =
      await createScenario(BEURER_CUFF);
    await assignPatientUser(1);

    await transferPayloads([USER_0_PAYLOAD, USER_1_PAYLOAD]);

    expect(await listMeasurements('systolic_diastolic')).toMatchObject([{ value1: 113 }]);
  });

  it('imports a reading of the unknown user without asking', async () => {
    const { transferPayloads, listMeasurements } = await createScenario();

    await transferPayloads([encodeCuffPayload({ ...HIGH_READING, userId: 255 })]);

    expect(await listMeasurements()).toHaveLength(1);
  });
});

describe('a heart-rate session', () => {
  it('stores one value for a long stream', async () => {
    const { transferPayloads, listMeasurements } = await createScenario(FAKE_CHEST_STRAP);
    const samples = [190, ...Array<number>(3 * HEART_RATE_SAMPLE_COUNT).fill(72)];

    await transferPayloads(samples.map(sample => encodeHeartRatePayload(sample)));

    expect(await listMeasurements()).toMatchObject([{ type: 'heart_rate', value1: 72 }]);
  });

  it('reports a failed reading, not a slow pulse, when the sensor has no skin contact', async () => {
    const { transferPayloads, listOutcomeKinds } = await createScenario(FAKE_CHEST_STRAP);

    await transferPayloads([encodeHeartRatePayload(0, false), encodeHeartRatePayload(40, false)]);

    expect(listOutcomeKinds()).toEqual(['failedReading']);
  });
});

describe('the end of a session', () => {
  it('is normal when the cuff disconnects after a reading', async () => {
    const { transferPayloads } = await createScenario();

    expect(await transferPayloads([encodeCuffPayload(HIGH_READING)])).toBeNull();
  });

  it('is a lost connection when the cuff disconnects before any reading', async () => {
    const { transferPayloads } = await createScenario();

    expect(await transferPayloads([])).toBe('disconnected');
  });

  it('is a failed connection when the monitor is out of range', async () => {
    const { services, runSession } = await createScenario();
    services.bluetooth.setMonitorsInRange([]);

    expect(await runSession()).toBe('connection_failed');
  });

  it('is a timeout when the monitor stays silent', async () => {
    const { runSession } = await createScenario();
    jest.useFakeTimers();

    const result = runSession();
    await jest.advanceTimersByTimeAsync(SESSION_TIMEOUTS_MS.bloodPressure);

    expect(await result).toBe('timeout');
  });

  it('releases the monitor when the patient leaves', async () => {
    const { services, runSession } = await createScenario();
    const controller = new AbortController();

    await runSession({
      signal: controller.signal,
      onConnected: () => void Promise.resolve().then(() => controller.abort()),
    });

    expect(services.bluetooth.connectedDeviceIds.size).toBe(0);
  });
});
