import '@testing-library/jest-dom/vitest';
import { notifications } from '@mantine/notifications';
import { cleanup, configure } from '@testing-library/react';
import { afterEach, vi } from 'vitest';
import { initializeI18n } from '../src/app/localisation/initializeI18n';
import { queryClient } from '../src/shared/api/queryClient';

// jsdom has no layout, and lacks these APIs that Mantine calls.
vi.stubGlobal('matchMedia', (media: string) =>
  // With reduced motion a transition sets no timer, whose update would fall outside act().
  Object.assign(new EventTarget(), { media, matches: media.includes('prefers-reduced-motion') }),
);
vi.stubGlobal(
  'ResizeObserver',
  class {
    observe = vi.fn();
    unobserve = vi.fn();
    disconnect = vi.fn();
  },
);
vi.stubGlobal('CSS', { escape: (text: string) => text.replace(/[^\w-]/g, '\\$&') });
Object.defineProperty(document, 'fonts', { value: new EventTarget() });
Element.prototype.scrollIntoView = vi.fn();

configure({ asyncUtilTimeout: 10_000 });

await initializeI18n('en');

afterEach(() => {
  cleanup();
  notifications.clean();
  queryClient.clear();
  localStorage.clear();
  vi.useRealTimers();
});
