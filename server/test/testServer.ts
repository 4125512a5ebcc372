import { randomUUID } from 'node:crypto';
import { DAY_MS, type Operation, type OperationType, type PayloadOf } from '@senda/domain';
import { io, type Socket } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { runAllJobs } from '../dev/devApp';
import {
  insertCentre,
  insertPatient,
  insertProfessional,
  insertUnactivatedPatient,
  type CentreOptions,
  type Login,
  type PatientOptions,
  type ProfessionalOptions,
} from '../dev/factories';
import {
  startTemporaryServer,
  type TemporaryServer,
  type TemporaryServerOptions,
} from '../dev/temporaryServer';
import { signToken } from '../src/access/signedTokens';
import type { OperationResult, PullResult } from '../src/modules/sync/schemas';

/** Tuesday, 08:00 in Madrid. Each test starts with the clock frozen here. */
export const START_TIME = '2027-01-12T07:00:00.000Z';

/** Fixture sessions outlive any move of the clock; the auth tests cover real expiry. */
const FIXTURE_SESSION_EXPIRY = new Date(Date.parse(START_TIME) + 3650 * DAY_MS);

/** Starts a server on an empty database for the calling test file. */
export function setUpTestServer(options?: TemporaryServerOptions) {
  let server: TemporaryServer;
  const sockets: Socket[] = [];

  beforeAll(async () => {
    server = await startTemporaryServer(options);
    server.clock.setTime(START_TIME, { isFrozen: true });
  });
  beforeEach(() => server.clock.setTime(START_TIME, { isFrozen: true }));
  afterEach(() => sockets.splice(0).forEach(socket => socket.close()));
  afterAll(() => server.dispose());

  function connectSocket(token: string) {
    const socket = io(server.url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    sockets.push(socket);
    return new Promise<Socket>((resolve, reject) => {
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });
  }

  function createClient(accessToken: string) {
    return supertest.agent(server.url).auth(accessToken, { type: 'bearer' });
  }

  async function signIn<User extends Login>(user: User) {
    const { prisma, config, clock } = server.services;
    const { id: sessionId } = await prisma.session.create({
      data: {
        userId: user.userId,
        client: 'phone',
        deviceName: 'Test phone',
        createdAt: clock.now(),
        lastUsedAt: clock.now(),
        expiresAt: FIXTURE_SESSION_EXPIRY,
      },
    });
    const accessToken = await signToken(
      { sessionId },
      config.keys.accessToken,
      FIXTURE_SESSION_EXPIRY,
    );
    return {
      ...user,
      sessionId,
      accessToken,
      api: createClient(accessToken),
      connectSocket: () => connectSocket(accessToken),
    };
  }

  function createOperation<Type extends OperationType>(
    type: Type,
    payload: PayloadOf<Type>,
    occurredAt = server.clock.now().toISOString(),
  ) {
    return { id: randomUUID(), type, occurredAt, payload } as Operation;
  }

  async function createProfessional(centreId: string, professionalOptions?: ProfessionalOptions) {
    return signIn(await insertProfessional(server.services, centreId, professionalOptions));
  }

  async function createPatient(centreId: string, patientOptions?: PatientOptions) {
    const patient = await signIn(await insertPatient(server.services, centreId, patientOptions));

    async function pushOperations(operations: unknown[]): Promise<OperationResult[]> {
      return (await patient.api.post('/sync').send({ operations }).expect(200)).body.results;
    }

    return {
      ...patient,
      pushOperations,
      pushOperation: async <Type extends OperationType>(
        type: Type,
        payload: PayloadOf<Type>,
        occurredAt?: string,
      ) => (await pushOperations([createOperation(type, payload, occurredAt)]))[0],
      pullChanges: async (since?: string): Promise<PullResult> =>
        (await patient.api.get('/sync').query({ since }).expect(200)).body,
    };
  }

  /** Creates a centre, a pharmacist and an activated patient linked to that pharmacist. */
  async function createCareTeam(patientOptions?: PatientOptions) {
    const centreId = await insertCentre(server.services);
    const professional = await createProfessional(centreId);
    const patient = await createPatient(centreId, {
      careTeam: [professional.id],
      ...patientOptions,
    });
    return { centreId, professional, patient };
  }

  return {
    get url() {
      return server.url;
    },
    get services() {
      return server.services;
    },
    get prisma() {
      return server.services.prisma;
    },
    get clock() {
      return server.clock;
    },
    /** A client without credentials. */
    get api() {
      return supertest(server.url);
    },
    signIn,
    connectSocket,
    createClient,
    createOperation,
    createCareTeam,
    createPatient,
    createProfessional,
    createCentre: (centreOptions?: CentreOptions) => insertCentre(server.services, centreOptions),
    createUnactivatedPatient: (centreId: string, patientOptions?: PatientOptions) =>
      insertUnactivatedPatient(server.services, centreId, patientOptions),
    runJobs: () => runAllJobs(server.services),
  };
}

/** Resolves with the payload of the next `eventName`. Call it before the action that emits it. */
export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}
