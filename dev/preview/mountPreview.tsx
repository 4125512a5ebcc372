import type { Language } from '@senda/domain';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { registerBackgroundHandlers } from '../../src/features/reminders/backgroundHandlers';
import { getRuntime } from '../../src/features/runtime/runtime';
import type { Preview } from './createPreview';

export function mountPreview({ services, commands, controls }: Preview): void {
  registerBackgroundHandlers(services);
  registerRootComponent(() => <App services={services} />);

  /** Changes the language setting without leaving the current screen. */
  async function setLanguage(language: Language): Promise<void> {
    const { storedValues, queryClient } = getRuntime(services);
    await storedValues.setValue('device', 'language', language);
    await queryClient.invalidateQueries({ queryKey: ['storedValue'] });
  }

  // With a frame, this page is an iframe, and the panel belongs to the page around it.
  Object.assign(window.parent, { sendaPreview: { ...commands, setLanguage } });
  const panel = window.parent.document.getElementById('controls');
  if (panel) {
    const container = panel.ownerDocument.createElement('div');
    panel.replaceChildren(container);
    createRoot(container).render(controls);
  }
}
