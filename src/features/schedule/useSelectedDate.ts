import { useState } from 'react';

/** A selection lasts until midnight, so that an app left open never presents an old day as today's. */
export function useSelectedDate(today: string): [string, (localDate: string) => void] {
  const [selection, setSelection] = useState({ localDate: today, selectedOn: today });
  return [
    selection.selectedOn === today ? selection.localDate : today,
    localDate => setSelection({ localDate, selectedOn: today }),
  ];
}
