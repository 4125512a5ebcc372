import type { OperationOf, OperationType, Patient, RecordsByType } from '@senda/domain';
import type { RecordStore } from './recordStore';

export interface ProjectionContext {
  /** Includes the effects of the operations queued before this one. */
  store: RecordStore;
  patient: Patient;
  userId: string;
}

/**
 * Returns the records that `operation` creates or changes, as the server will store them.
 * It must be idempotent: after a lost response, `store` may already hold the operation's effect.
 */
export type Projection<Type extends OperationType> = (
  operation: OperationOf<Type>,
  context: ProjectionContext,
) => RecordsByType | Promise<RecordsByType>;

export type Projections = { [Type in OperationType]?: Projection<Type> };
