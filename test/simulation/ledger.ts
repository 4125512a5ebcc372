import type { Operation, OperationOf, OperationType } from '@senda/domain';

/** How often each kind of operation, fault and outcome occurred in the whole run. */
export class Statistics {
  readonly countsByName = new Map<string, number>();

  countEvent(name: string, count = 1): void {
    this.countsByName.set(name, (this.countsByName.get(name) ?? 0) + count);
  }
}

/** What the users of one episode were told is saved. The checks hold the system to it. */
export class Ledger {
  readonly entries: { phoneName: string; operation: Operation }[] = [];
  /** The readings and reports that must each raise one red alert. */
  readonly redSourceIds: string[] = [];
  readonly teamMessageIds: string[] = [];
  /** Also holds undos that were attempted, because another phone may see one before it is listed. */
  readonly undoneTaskIds = new Set<string>();

  listOperations<Type extends OperationType>(type: Type, phoneName?: string): OperationOf<Type>[] {
    return this.entries
      .filter(
        entry =>
          entry.operation.type === type && entry.phoneName === (phoneName ?? entry.phoneName),
      )
      .map(entry => entry.operation as OperationOf<Type>);
  }
}
