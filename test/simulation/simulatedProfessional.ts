import {
  createApiClient,
  createRealtimeClient,
  isApiError,
  MessageOutbox,
  type ApiClient,
  type RealtimeClient,
} from '@senda/api-client';
import {
  createPendingMessage,
  getLocalDate,
  type Medication,
  type MedicationInput,
} from '@senda/domain';
import type { User } from '../../e2e/support/centre';
import { FaultyNetwork } from './faultyNetwork';
import type { Random } from './random';
import type { Episode } from './simulatedPhone';

const DRUGS = [
  { drugId: 'capecitabine', name: 'Capecitabine', strength: '500 mg' },
  { drugId: 'ondansetron', name: 'Ondansetron', strength: '4 mg' },
];
const EARLIEST_DOSE_HOURS = [6, 10, 15, 20];
const REASON = 'Simulated decision';

/** Changes prescriptions and writes messages, whether or not the patient's phones are online. */
export class SimulatedProfessional {
  readonly network: FaultyNetwork;
  private readonly random: Random;
  private readonly api: ApiClient;
  private readonly outbox = new MessageOutbox();
  private socket: RealtimeClient | null = null;
  private refreshToken = '';

  constructor(
    private readonly user: User,
    private readonly episode: Episode,
  ) {
    this.random = episode.random.createStream('professional');
    this.network = new FaultyNetwork(this.random.createStream('network'), episode.statistics);
    this.api = createApiClient({
      baseUrl: episode.serverUrl,
      adapter: this.network.httpAdapter,
      refreshAccessToken: async () => {
        const session = await this.api.post('/auth/refresh', {
          body: { refreshToken: this.refreshToken },
          isAnonymous: true,
        });
        this.refreshToken = session.refreshToken ?? '';
        return session.accessToken;
      },
      onSessionEnd: error => {
        throw new Error(`The professional's session ended with ${error.code}`);
      },
    });
  }

  async startTreatment(): Promise<void> {
    const { email, password } = this.user;
    const session = await this.api.post('/auth/login', {
      body: { email, password },
      isAnonymous: true,
    });
    this.refreshToken = session.refreshToken ?? '';
    this.api.setAccessToken(session.accessToken);
    this.setSocketOpen(true);
    const startDate = getLocalDate(this.episode.clock.now(), 'Europe/Madrid');
    for (const drug of DRUGS) {
      await this.api.post('/patients/{patientId}/medications', {
        params: { patientId: this.episode.patient.id },
        body: {
          ...drug,
          form: 'tablet',
          regimen: { type: 'daily' },
          doseTimes: this.drawDoseTimes(),
          startDate,
          endDate: null,
          notes: '',
        },
      });
    }
  }

  async runStep(): Promise<void> {
    if (this.random.drawBoolean(0.1)) {
      this.setSocketOpen(this.socket === null);
    }
    if (this.random.drawBoolean(0.4)) {
      this.sendMessage();
    }
    if (this.random.drawBoolean(0.25)) {
      await this.changePrescription().catch((error: unknown) => {
        // The console shows a failed request, and the professional may or may not repeat it.
        if (!isApiError(error) || error.code === 'internal_error') {
          throw error;
        }
      });
    }
  }

  /** Resolves when the outbox is empty, and closes the socket. */
  async finishWork(): Promise<void> {
    this.setSocketOpen(true);
    while (this.outbox.listUnsent().some(entry => entry.status === 'pending')) {
      await new Promise<void>(resolve => this.outbox.subscribe(resolve));
    }
    this.setSocketOpen(false);
  }

  private setSocketOpen(isOpen: boolean): void {
    this.socket?.close();
    this.socket = isOpen
      ? createRealtimeClient({ url: this.episode.serverUrl, api: this.api })
      : null;
    this.outbox.setSocket(this.socket);
  }

  private drawDoseTimes(): MedicationInput['doseTimes'] {
    return EARLIEST_DOSE_HOURS.map(hour => ({
      time: `${String(hour + this.random.drawInteger(0, 2)).padStart(2, '0')}:00`,
      quantity: this.random.drawInteger(1, 4),
    }));
  }

  private sendMessage(): void {
    const { patient, clock, ledger, statistics } = this.episode;
    const event = {
      messageId: this.random.createUuid(),
      patientId: patient.id,
      body: 'From the team',
      attachmentIds: [],
      sentAt: clock.now().toISOString(),
    };
    ledger.teamMessageIds.push(event.messageId);
    statistics.countEvent('professional: message');
    this.outbox.addMessage(
      createPendingMessage(event, {
        senderUserId: this.user.userId,
        senderName: this.user.name,
        senderRole: 'pharmacist',
      }),
    );
  }

  private async changePrescription(): Promise<void> {
    const patientId = this.episode.patient.id;
    const { items } = await this.api.get('/patients/{patientId}/medications', {
      params: { patientId },
    });
    const medication = this.random.drawItem<Medication>(
      items.filter(({ origin, status }) => origin === 'prescribed' && status !== 'stopped'),
    );
    if (!medication) {
      return;
    }
    const params = { patientId, medicationId: medication.id };
    const action =
      medication.status === 'held'
        ? 'resume'
        : this.random.drawWeighted<'hold' | 'change' | 'stop'>([
            [8, 'hold'],
            [21, 'change'],
            [1, 'stop'],
          ]);
    if (action === 'change') {
      await this.api.put('/patients/{patientId}/medications/{medicationId}', {
        params,
        body: {
          medication: { ...medication, doseTimes: this.drawDoseTimes() },
          reason: REASON,
          expectedRevision: medication.revision,
        },
      });
    } else {
      await this.api.post(`/patients/{patientId}/medications/{medicationId}/${action}`, {
        params,
        body: { reason: REASON },
      });
    }
    this.episode.statistics.countEvent(`professional: ${action}`);
  }
}
