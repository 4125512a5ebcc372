import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { registerBackgroundHandlers } from '../../src/features/reminders/backgroundHandlers';
import { getRuntime } from '../../src/features/runtime/runtime';
import type { Preview } from './createPreview';
import { createScreenCommands } from './screenCommands';

export function mountPreview({ services, commands, controls }: Preview): void {
  registerBackgroundHandlers(services);
  registerRootComponent(() => <App services={services} />);

  const screenCommands = createScreenCommands(getRuntime(services));
  // With a frame, this page is an iframe, and the panel belongs to the page around it.
  Object.assign(window.parent, { sendaPreview: { ...commands, ...screenCommands } });
  const panel = window.parent.document.getElementById('controls');
  if (panel) {
    const container = panel.ownerDocument.createElement('div');
    panel.replaceChildren(container);
    createRoot(container).render(controls);
  }
}
