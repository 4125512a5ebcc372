import { createTickingClock } from './tickingClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T08:00:45Z') }));
afterEach(() => jest.useRealTimers());

it('ticks at the start of each minute', () => {
  const clock = createTickingClock(() => new Date(), jest.fn());
  const tickTimes: string[] = [];
  clock.subscribe(() => tickTimes.push(clock.now().toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-12T08:01:00.000Z', '2027-01-12T08:02:00.000Z']);
});

it('ticks at once when the time may have jumped', () => {
  const subscribeToJumps = jest.fn();
  const listener = jest.fn();
  createTickingClock(() => new Date(), subscribeToJumps).subscribe(listener);
  const [reportJump] = subscribeToJumps.mock.lastCall;

  reportJump();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops its timer when the last listener unsubscribes', () => {
  const unsubscribe = createTickingClock(() => new Date(), jest.fn()).subscribe(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
