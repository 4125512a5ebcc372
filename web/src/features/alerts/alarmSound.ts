const BEEP_FREQUENCIES_HZ = [880, 660, 880, 660, 880];
const BEEP_SECONDS = 0.22;
const PEAK_GAIN = 0.3;
const SILENT_GAIN = 0.001;

let audioContext: AudioContext | undefined;

/** Browsers play no sound until the user has interacted with the page since it loaded. */
export function isSoundAllowed(): boolean {
  // An older browser cannot tell, so the sound is attempted.
  const { userActivation }: Partial<Navigator> = navigator;
  return userActivation?.hasBeenActive ?? true;
}

export function subscribeToSoundPermission(listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of ['click', 'keyup']) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

function scheduleBeeps(): void {
  const context = (audioContext ??= new AudioContext());
  void context.resume();
  BEEP_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = context.currentTime + index * BEEP_SECONDS;
    const oscillator = new OscillatorNode(context, { frequency, type: 'triangle' });
    const envelope = new GainNode(context);
    envelope.gain.setValueAtTime(PEAK_GAIN, startTime);
    envelope.gain.exponentialRampToValueAtTime(SILENT_GAIN, startTime + BEEP_SECONDS);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + BEEP_SECONDS);
  });
}

/** Never throws: a fault of the audio device must not take the alerts off the screen. */
export function playAlarmSound(): void {
  // A suspended context would queue the beeps and play them all at the first click.
  if (!isSoundAllowed()) {
    return;
  }
  try {
    scheduleBeeps();
  } catch (error) {
    reportError(error);
  }
}
