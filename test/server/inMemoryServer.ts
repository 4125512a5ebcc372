import { ApiError, type RealtimeClientOptions, type Schemas } from '@senda/api-client';
import type {
  Centre,
  Content,
  Operation,
  OperationType,
  Patient,
  RecordOf,
  RecordsByType,
  RecordType,
  ServerEvents,
} from '@senda/domain';
import type { Setting } from '../../dev/preview/setting';
import type { Projections } from '../../src/features/sync/projection';
import { projections } from '../../src/features/sync/projections';
import type { Clock } from '../../src/shared/services/clock';
import { addAuthRoutes, PUBLIC_ROUTE_PATTERN, ACCOUNT_ROUTE_PATTERN } from './authRoutes';
import {
  TEST_CENTRE,
  TEST_PATIENT,
  TEST_PATIENT_ACCOUNT,
  TEST_PROFESSIONAL_ACCOUNT,
} from './fixtures';
import { InMemoryData } from './inMemoryData';
import { InMemoryHttp, type RouteRequest } from './inMemoryHttp';
import { InMemorySocket } from './inMemorySocket';
import { addMessageRoutes, createSocketHandlers } from './messageRoutes';
import { addSyncRoutes } from './syncRoutes';

type AccountKind = Schemas['Account']['kind'];
type OperationOutcome = Omit<Schemas['OperationResult'], 'id'>;

/** A Senda server with one centre, one patient and one linked professional. */
export class InMemoryServer extends InMemoryHttp {
  centre: Centre = TEST_CENTRE;
  readonly accounts = {
    patient: { ...TEST_PATIENT_ACCOUNT },
    professional: { ...TEST_PROFESSIONAL_ACCOUNT },
  };
  readonly accessTokens = new Map<string, AccountKind>();
  readonly refreshTokens = new Map<string, AccountKind>();
  isPatientErased = false;
  /** How far the phone's clock is ahead of the `Date` header. */
  clockSkewMs = 0;

  readonly data = new InMemoryData();
  pullPageSize = 500;
  /** By default an operation stores what its projection shows: both call the domain's rules. */
  readonly operationHandlers: Projections = { ...projections };
  readonly appliedOperations: Operation[] = [];
  readonly forcedOutcomes = new Map<OperationType, OperationOutcome>();
  readonly sockets: InMemorySocket[] = [];

  constructor(
    readonly clock: Pick<Clock, 'now'>,
    private readonly flightMode: Setting<boolean>,
  ) {
    super();
    this.data.saveRecords({ patient: [TEST_PATIENT] });
    addAuthRoutes(this);
    addSyncRoutes(this);
    addMessageRoutes(this);
    flightMode.subscribe(() =>
      this.sockets.forEach(socket => socket.setConnected(!flightMode.get())),
    );
  }

  readonly connectRealtime = ({ api }: RealtimeClientOptions): InMemorySocket => {
    const socket = new InMemorySocket(
      createSocketHandlers(this, () => this.getAccount(api.getAccessToken())),
    );
    this.sockets.push(socket);
    void Promise.resolve().then(() => socket.setConnected(this.isReachable()));
    return socket;
  };

  emitEvent<Event extends keyof ServerEvents>(
    event: Event,
    ...[payload]: Parameters<ServerEvents[Event]>
  ): void {
    this.sockets.forEach(socket => socket.receiveEvent(event, payload));
  }

  getAccount(accessToken: string | null): Schemas['Account'] {
    const kind = this.accessTokens.get(accessToken ?? '');
    if (!kind) {
      throw new ApiError(401, 'unauthenticated', 'The access token is invalid or expired');
    }
    return this.accounts[kind];
  }

  getPatient(): Patient {
    return this.listRecords('patient')[0] ?? TEST_PATIENT;
  }

  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return this.data.listRecords(type);
  }

  /** Inserts or replaces records, as a professional's write does. */
  addRecords(records: RecordsByType): void {
    this.data.saveRecords(records);
    this.emitEvent('patient:changed', { patientId: TEST_PATIENT.id });
  }

  updatePatient(changes: Partial<Patient>): void {
    this.addRecords({ patient: [{ ...this.getPatient(), ...changes }] });
  }

  publishContent(content: Content[]): void {
    this.data.content.push(...content);
    this.data.contentVersion += 1;
    this.emitEvent('content:changed');
  }

  updateCentre(changes: Partial<Centre>): void {
    this.centre = { ...this.centre, ...changes };
    this.publishContent([]);
  }

  rejectOperations(type: OperationType, code: string): void {
    this.forcedOutcomes.set(type, { status: 'rejected', code });
  }

  failOperations(type: OperationType): void {
    this.forcedOutcomes.set(type, { status: 'failed', code: 'internal_error' });
  }

  override clearFaults(): void {
    super.clearFaults();
    this.forcedOutcomes.clear();
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  revokeSessions(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  lockRecord(): void {
    this.accounts.patient.isLocked = true;
    this.accounts.patient.deletionRequestedAt = this.clock.now().toISOString();
  }

  erasePatient(): void {
    this.isPatientErased = true;
    this.revokeSessions();
  }

  /** Returns the function that restores the records and operation results as they are now. */
  createBackup(): () => void {
    const records = [...this.data.records];
    const operationCount = this.appliedOperations.length;
    return () => {
      this.data.epoch += 1;
      this.data.records.clear();
      records.forEach(([key, record]) => this.data.records.set(key, record));
      this.appliedOperations.length = operationCount;
    };
  }

  protected getResponseDate(): Date {
    return new Date(this.clock.now().getTime() - this.clockSkewMs);
  }

  protected isReachable(): boolean {
    return !this.flightMode.get();
  }

  protected authorizeRequest({ route, accessToken }: RouteRequest): void {
    if (PUBLIC_ROUTE_PATTERN.test(route)) {
      return;
    }
    const account = this.getAccount(accessToken);
    if (account.kind === 'professional' || ACCOUNT_ROUTE_PATTERN.test(route)) {
      return;
    }
    if (account.isLocked) {
      throw new ApiError(423, 'record_locked', 'The patient record is locked');
    }
    if (account.consentStatus === 'missing') {
      throw new ApiError(403, 'consent_required', 'The patient has not consented');
    }
  }
}
