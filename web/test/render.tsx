import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { Schemas } from '@senda/api-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react';
import type { ReactNode } from 'react';
import { createMemoryRouter, RouterProvider, type DataRouter } from 'react-router';
import { queryClient } from '../src/shared/api';
import { idleLock } from '../src/shared/session';
import { sessionStore, type Account } from '../src/shared/session/sessionStore';
import { mantineTheme } from '../src/shared/theme';

export const testCentre: Schemas['Centre'] = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Test Hospital',
  timeZone: 'Europe/Madrid',
  languages: ['en', 'es'],
  teamHours: { weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '15:00' },
  urgentPhone: '900 000 000',
  emergencyPhone: '112',
  emergencyInstructions: { en: 'Call now.', es: 'Llama ahora.' },
  consentVersion: 1,
  consentTerms: { en: 'Terms', es: 'Condiciones' },
};

export const testProfessional: Schemas['ProfessionalAccount'] = {
  kind: 'professional',
  userId: '00000000-0000-4000-8000-000000000002',
  professionalId: '00000000-0000-4000-8000-000000000003',
  email: 'pharmacist@example.org',
  name: 'Marta Vidal',
  centreId: testCentre.id,
  centreName: testCentre.name,
  role: 'pharmacist',
  isAdministrator: true,
  isTotpEnabled: false,
  needsTotpEnrolment: false,
};

interface RenderOptions {
  account?: Account;
  /** The route pattern that renders the element, such as `/patients/:patientId`. */
  path?: string;
  url?: string;
}

/** Renders `element` in a signed-in session. Stub requests with `vi.spyOn(api, 'get')`. */
export function renderWithProviders(
  element: ReactNode,
  { account = testProfessional, path = '*', url = '/' }: RenderOptions = {},
): DataRouter {
  idleLock.start(account.userId);
  sessionStore.setState({ status: 'signedIn', account, centre: testCentre });
  const router = createMemoryRouter([{ path, element }], { initialEntries: [url] });
  render(
    <MantineProvider theme={mantineTheme} env="test">
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
        <Notifications />
      </QueryClientProvider>
    </MantineProvider>,
  );
  return router;
}
