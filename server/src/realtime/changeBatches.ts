import type { SocketServer } from './realtime';

const BATCH_INTERVAL_MS = 50;

export interface PatientChange {
  patientId: string;
  userIds: string[];
}

export interface ChangeBatcher {
  add: (change: PatientChange) => void;
  flush: () => void;
}

/**
 * Emits `patient:changed` to this instance's sockets at once, and to the other instances in one
 * message for each interval, because the adapter runs a database query for every message.
 */
export function createChangeBatcher(io: SocketServer): ChangeBatcher {
  const pendingChanges: PatientChange[] = [];

  function emitLocally({ patientId, userIds }: PatientChange): void {
    // Socket.IO treats an empty room list as "every socket".
    if (userIds.length > 0) {
      io.local.to(userIds).emit('patient:changed', { patientId });
    }
  }

  function flushChanges(): void {
    if (pendingChanges.length > 0) {
      io.serverSideEmit('patients:changed', pendingChanges.splice(0));
    }
  }

  function addChange(change: PatientChange): void {
    emitLocally(change);
    if (pendingChanges.length === 0) {
      setTimeout(flushChanges, BATCH_INTERVAL_MS);
    }
    pendingChanges.push(change);
  }

  io.on('patients:changed', changes => changes.forEach(emitLocally));
  return { add: addChange, flush: flushChanges };
}
