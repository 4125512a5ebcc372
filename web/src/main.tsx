import '@fontsource-variable/inter/index.css';
// The layered styles yield to the app's own, whatever order the chunks load in.
import '@mantine/core/styles.layer.css';
import '@mantine/charts/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { AppProviders } from './app/AppProviders';
import { initializeI18n } from './app/localisation/initializeI18n';
import { routes } from './app/routes';
import { detectLanguage, watchStoredLanguage } from './shared/format/language';
import { restoreSession } from './shared/session';
import './shared/theme/global.css';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}

const router = createBrowserRouter(routes, { basename: import.meta.env.BASE_URL });

watchStoredLanguage();
void restoreSession();
void initializeI18n(detectLanguage()).then(() =>
  createRoot(container).render(
    <StrictMode>
      <AppProviders>
        <RouterProvider router={router} />
      </AppProviders>
    </StrictMode>,
  ),
);
