import type { Operation, OperationType, PayloadOf } from '@senda/domain';
import type { SqlJsStatic } from 'sql.js';
import { FakeSecureStorage } from '../../dev/fakes/fakeSecureStorage';
import { SqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import type { Login } from '../../e2e/support/server';
import { createCore, type Core } from '../../src/features/runtime/core';
import { selectSessionStage, type SessionStage } from '../../src/features/session/sessionStage';
import { StorageError } from '../../src/features/sync/storageError';
import type { Clock } from '../../src/shared/services/clock';
import { FakeDevice } from '../fakes/fakeDevice';
import { FaultyNetwork } from './faultyNetwork';
import type { Ledger, Statistics } from './ledger';
import type { Random } from './random';

export interface Episode {
  serverUrl: string;
  /** The server's time. */
  clock: Clock;
  sqlJs: SqlJsStatic;
  random: Random;
  ledger: Ledger;
  statistics: Statistics;
  patient: Login & { id: string };
}

/** One run of the app. Once killed, it can reach neither its storage nor the network. */
class AppProcess {
  remainingCallCount = Infinity;

  isKilled(): boolean {
    return this.remainingCallCount <= 0;
  }

  runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    this.remainingCallCount -= 1;
    return this.isKilled() ? Promise.reject(new Error('The app process was killed')) : call();
  }
}

/** The app's real session, storage and sync code, on a phone whose every part can fail. */
export class SimulatedPhone {
  readonly random: Random;
  readonly network: FaultyNetwork;
  readonly sqlDriver: SqlJsDriver;
  clockOffsetMs = 0;
  process = new AppProcess();
  core: Core;
  private readonly secureStorage = new FakeSecureStorage();
  private closeConnection: (() => void) | null = null;

  constructor(
    readonly name: string,
    readonly episode: Episode,
  ) {
    this.random = episode.random.createStream(name);
    this.network = new FaultyNetwork(this.random.createStream('network'), episode.statistics);
    this.sqlDriver = new SqlJsDriver(episode.sqlJs);
    this.core = this.createAppCore(this.process);
  }

  getNow(): Date {
    return new Date(this.episode.clock.now().getTime() + this.clockOffsetMs);
  }

  getStage(): SessionStage {
    return selectSessionStage(this.core.reduxStore.getState());
  }

  async signIn(): Promise<void> {
    const { email, password } = this.episode.patient;
    await this.core.session.signIn({ email, password });
    await this.core.sync.syncNow();
  }

  /** In the foreground the app also has its socket and its retry timers. */
  setForeground(isForeground: boolean): void {
    this.closeConnection?.();
    this.closeConnection = isForeground ? this.core.connection.start() : null;
  }

  async stopApp(): Promise<void> {
    this.process.remainingCallCount = 0;
    this.setForeground(false);
    await this.core.sync.syncNow();
  }

  async restartApp(): Promise<void> {
    await this.stopApp();
    this.process = new AppProcess();
    this.core = this.createAppCore(this.process);
    await this.core.session.restore();
  }

  /** Resolves whether the app reported the operation as saved. */
  async enqueueOperation<Type extends OperationType>(
    type: Type,
    payload: PayloadOf<Type>,
  ): Promise<boolean> {
    try {
      const operation = (await this.core.enqueueOperation(type, payload)) as Operation;
      this.episode.ledger.entries.push({ phoneName: this.name, operation });
      this.episode.statistics.countEvent(`operation: ${type}`);
      return true;
    } catch (error) {
      if (!(error instanceof StorageError) && this.getStage() !== 'signedOut') {
        throw error;
      }
      this.episode.statistics.countEvent('saves that reported an error');
      return false;
    }
  }

  private createAppCore(process: AppProcess): Core {
    const { secureStorage, sqlDriver, network } = this;
    return createCore({
      serverUrl: this.episode.serverUrl,
      clock: { now: () => this.getNow(), subscribe: () => () => undefined },
      connectivity: { subscribe: () => () => undefined },
      device: new FakeDevice(),
      createUuid: () => this.random.createUuid(),
      secureStorage: {
        getItem: key => process.runCall(() => secureStorage.getItem(key)),
        setItem: (key, value) => process.runCall(() => secureStorage.setItem(key, value)),
        removeItem: key => process.runCall(() => secureStorage.removeItem(key)),
      },
      sqlDriver: {
        generateKey: () => sqlDriver.generateKey(),
        deleteDatabase: () => process.runCall(() => sqlDriver.deleteDatabase()),
        openDatabase: async () => {
          const connection = await process.runCall(() => sqlDriver.openDatabase());
          return {
            run: (sql, params) => process.runCall(() => connection.run(sql, params)),
            query: (sql, params) => process.runCall(() => connection.query(sql, params)),
          };
        },
      },
      network: {
        httpAdapter: config => process.runCall(() => network.httpAdapter(config)),
        connectRealtime: network.connectRealtime,
      },
    });
  }
}
