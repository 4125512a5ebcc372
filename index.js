import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { registerBackgroundHandlers } from './src/features/reminders/backgroundHandlers';
import { createNativeServices } from './src/shared/native';

const services = createNativeServices();

// A notification action or a background task can start this file without mounting a component.
registerBackgroundHandlers(services);

function NativeApp() {
  return <App services={services} />;
}

registerRootComponent(NativeApp);
