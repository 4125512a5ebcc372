import { useState } from 'react';
import { useNow, useServices } from '../../shared/services';

export interface IntakeTime {
  /** For display and warnings; follows the clock by the minute until the patient picks a time. */
  takenAt: string;
  isNow: boolean;
  isInFuture: boolean;
  setTakenAt: (takenAt: string) => void;
  /** The exact value to store. */
  resolveTakenAt: () => string;
}

/** `initialTakenAt` null means now. */
export function useIntakeTime(initialTakenAt: string | null): IntakeTime {
  const now = useNow();
  const { clock } = useServices();
  const [pickedTime, setPickedTime] = useState(initialTakenAt);
  return {
    takenAt: pickedTime ?? now.toISOString(),
    isNow: pickedTime === null,
    isInFuture: pickedTime !== null && Date.parse(pickedTime) > now.getTime(),
    setTakenAt: setPickedTime,
    resolveTakenAt: () => pickedTime ?? clock.now().toISOString(),
  };
}
