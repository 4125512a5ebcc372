import { QueryClient, QueryObserver, type QueryKey } from '@tanstack/react-query';
import { expect, it, vi } from 'vitest';
import { invalidateOnEvents } from './invalidateOnEvents';
import { queryKeys } from './queryKeys';

/** Observes one loaded query, whose requests stay open until `responders` answer them. */
function observeQuery(queryKey: QueryKey) {
  const queryClient = new QueryClient();
  const listeners = new Map();
  const responders: ((data: string) => void)[] = [];
  const addListener = (event: string, listener: unknown) => {
    listeners.set(event, listener);
    return () => listeners.delete(event);
  };
  invalidateOnEvents(
    {
      subscribe: addListener,
      subscribeToConnection: listener => addListener('connection', listener),
    },
    queryClient,
  );
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn: () => new Promise<string>(resolve => responders.push(resolve)),
    initialData: 'initial',
    staleTime: Infinity,
  });
  observer.subscribe(vi.fn());
  return {
    observer,
    responders,
    emitEvent: (event: string, payload?: unknown) => listeners.get(event)(payload),
  };
}

it.each([
  [queryKeys.patient('a', 'tasks'), 'patient:changed', { patientId: 'a' }, 1],
  [queryKeys.patient('b', 'tasks'), 'patient:changed', { patientId: 'a' }, 0],
  [queryKeys.worklist('alerts'), 'patient:changed', { patientId: 'a' }, 1],
  [queryKeys.content('drug'), 'content:changed', undefined, 1],
  [queryKeys.patient('a'), 'access:changed', undefined, 1],
  [queryKeys.patient('a'), 'connection', true, 1],
  [queryKeys.patient('a'), 'connection', false, 0],
])('%j on %s %j makes %i requests', (queryKey, event, payload, expectedRequestCount) => {
  const { responders, emitEvent } = observeQuery(queryKey);

  emitEvent(event, payload);

  expect(responders).toHaveLength(expectedRequestCount);
});

it('shows a response during a burst of events, and then fetches once more', async () => {
  const { observer, responders, emitEvent } = observeQuery(queryKeys.worklist());

  ['a', 'b', 'c'].forEach(patientId => emitEvent('patient:changed', { patientId }));
  responders[0]('after the first event');

  await expect.poll(() => responders.length).toBe(2);
  expect(observer.getCurrentResult().data).toBe('after the first event');
});

it('fetches again when the change arrives during an earlier request', async () => {
  const { observer, responders, emitEvent } = observeQuery(queryKeys.worklist());
  void observer.refetch();

  emitEvent('patient:changed', { patientId: 'a' });
  responders[0]('read before the change');

  await expect.poll(() => responders.length).toBe(2);
});
