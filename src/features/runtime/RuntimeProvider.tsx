import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import { useServices } from '../../shared/services';
import { getRuntime } from './runtime';
import { RuntimeContext } from './RuntimeContext';

interface RuntimeProviderProps {
  children: ReactNode;
}

export function RuntimeProvider({ children }: RuntimeProviderProps): ReactElement {
  const services = useServices();
  const runtime = getRuntime(services);

  useEffect(() => {
    void runtime.session.restore();
    return runtime.connection.start();
  }, [runtime]);

  // The clock also ticks on return to the foreground, when a system setting may have changed.
  useEffect(
    () => services.clock.subscribe(() => void runtime.reminders.reconcile()),
    [runtime, services],
  );

  return (
    <RuntimeContext value={runtime}>
      <ReduxProvider store={runtime.reduxStore}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </ReduxProvider>
    </RuntimeContext>
  );
}
