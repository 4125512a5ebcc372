// Every route of the web app while it loads, after its requests fail, offline and without data.
import type { Page } from '@playwright/test';
import { test } from '../support/consoleFixtures';
import { expect } from '../support/fixtures';
import { captureWeb } from '../support/screenshots';
import type { Web } from '../support/web';
import {
  captureQueryStates,
  interceptRequests,
  PHONE_VIEWPORT,
  waitForContent,
  waitForSkeleton,
} from '../support/webStates';

const CONSOLE_PATHS = {
  patients: '/patients',
  alerts: '/alerts',
  'alerts-overdue': '/alerts?view=overdue',
  messages: '/messages',
  'messages-thread': '/messages/:patientId',
  'access-codes': '/access-codes',
  drugs: '/drugs',
  'drug-editor': '/drugs/capecitabine',
  protocols: '/protocols/symptoms',
  'protocol-editor': '/protocols/symptoms/fatigue',
  'measurement-protocol': '/protocols/measurements',
  questionnaires: '/questionnaires',
  'questionnaire-editor': '/questionnaires/weekly-check-in',
  account: '/account',
  setup: '/setup',
  settings: '/centre/settings/approval',
  staff: '/centre/staff',
  'care-teams': '/centre/care-teams',
  'deletion-requests': '/centre/deletion-requests',
  'audit-log': '/centre/audit-log',
};

/** `emptyText` is what the tab says for a patient without records. */
const RECORD_TABS = [
  { name: 'overview', path: '', emptyText: 'Nothing recorded in this period' },
  { name: 'timeline', path: '/timeline', emptyText: 'Nothing here yet' },
  { name: 'treatment', path: '/treatment', emptyText: 'No doses in this period' },
  { name: 'measurements', path: '/measurements', emptyText: 'No readings in this period' },
  { name: 'symptoms', path: '/symptoms', emptyText: 'No symptoms reported in this period' },
  { name: 'questionnaires', path: '/questionnaires', emptyText: 'No responses in this period' },
  { name: 'care-team', path: '/care-team', emptyText: 'Not recorded' },
  { name: 'messages', path: '/messages', emptyText: 'No messages yet' },
];
const PRIVACY_TAB = { name: 'privacy', path: '/privacy', emptyText: 'Nobody has opened it yet' };

/** The session and the record's header, without which no page or tab is rendered. */
const SHELL_PATHNAME_PATTERN = /^\/(auth\/refresh|account|account\/centre|patients\/[\da-f-]{36})$/;

const VIEWERS = [
  { viewer: 'pharmacist', recordName: 'record', paths: CONSOLE_PATHS, tabs: RECORD_TABS },
  {
    viewer: 'patient',
    recordName: 'own-record',
    paths: {},
    tabs: [...RECORD_TABS, PRIVACY_TAB],
    narrowViewport: PHONE_VIEWPORT,
  },
];

/** Changes the route without a page load, by way of a page that has no content to mistake. */
async function navigateTo({ page }: Web, path: string) {
  function pushHistoryEntry(url: string) {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }
  await expect(page.getByRole('heading', { level: 1 })).toBeAttached();
  await page.evaluate(pushHistoryEntry, '/web/no-such-page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await page.evaluate(pushHistoryEntry, `/web${path}`);
  await expect(page.getByText('Page not found')).toBeHidden();
}

async function navigateToText(web: Web, path: string, text: string) {
  await navigateTo(web, path);
  await expect(web.page.getByText(text).first()).toBeVisible();
  await waitForContent(web.page);
}

function isContentRequest(pathname: string) {
  return !SHELL_PATHNAME_PATTERN.test(pathname);
}

for (const { viewer, recordName, paths, tabs, narrowViewport } of VIEWERS) {
  const pages = [
    ...Object.entries<string>(paths),
    ...tabs.map(tab => [`${recordName}-${tab.name}`, `/patients/:patientId${tab.path}`]),
  ];

  async function capturePages(
    web: Web,
    patientId: string,
    state: string,
    waitForState: (page: Page) => Promise<void>,
  ) {
    for (const [name, path] of pages) {
      await navigateTo(web, path.replace(':patientId', patientId));
      await waitForState(web.page);
      await captureWeb(web, `states/${name}-${state}`, narrowViewport);
    }
  }

  test(`web pages of a ${viewer}: loading`, async ({ web, pharmacist, patient }) => {
    await interceptRequests(web.page, isContentRequest);
    await web.signIn({ pharmacist, patient }[viewer]);
    await capturePages(web, patient.id, 'loading', waitForSkeleton);
  });

  test(`web pages of a ${viewer}: error`, async ({ web, pharmacist, patient }) => {
    const { failRequests } = await interceptRequests(web.page, isContentRequest);
    failRequests();
    await web.signIn({ pharmacist, patient }[viewer]);
    await capturePages(web, patient.id, 'error', page =>
      page.getByText('This could not be loaded').first().waitFor(),
    );
  });

  test(`web pages of a ${viewer}: offline`, async ({ web, pharmacist, patient }) => {
    // Only the socket is refused, so each page has the data that it would keep after an outage.
    await web.page.routeWebSocket(/socket\.io/, socket => socket.close());
    await web.signIn({ pharmacist, patient }[viewer]);
    await expect(web.page.getByText('No connection to the server')).toBeVisible();
    await capturePages(web, patient.id, 'offline', waitForContent);
  });

  test(`web pages of a ${viewer}: empty`, async ({ web, centre, pharmacist }) => {
    const patient = await centre.createPatient();
    await web.signIn({ pharmacist, patient }[viewer]);
    for (const { name, path, emptyText } of tabs) {
      await navigateToText(web, `/patients/${patient.id}${path}`, emptyText);
      await captureWeb(web, `states/${recordName}-${name}-empty`, narrowViewport);
    }
  });
}

test('web pages: the record’s header', async ({ web, pharmacist, patient }) => {
  const recordPath = `/patients/${patient.id}`;
  await captureQueryStates(web, 'record', {
    isMatch: pathname => pathname === recordPath,
    startQuery: () => web.signIn(pharmacist, recordPath),
  });
});

test('web lists without rows', async ({ web, pharmacist }) => {
  await web.signIn(pharmacist);
  for (const [name, path, expectedText] of [
    ['patients-filter', '/patients?filter=redAlerts', 'Nobody here'],
    ['patients-search', '/patients?page=9', 'No results'],
    ['alerts-closed', '/alerts?view=closed', 'No closed alerts yet'],
    ['alerts-overdue', '/alerts?view=overdue', 'No alert in the centre is overdue'],
    ['access-codes', '/access-codes', 'No access codes yet'],
    ['drugs', '/drugs?status=draft', 'No results'],
    ['care-teams', '/centre/care-teams', 'No patients yet'],
    ['deletion-requests', '/centre/deletion-requests', 'No requests are waiting'],
    ['audit-log', '/centre/audit-log?toDate=2026-12-31', 'No results'],
  ]) {
    await navigateToText(web, path, expectedText);
    await captureWeb(web, `states/${name}-empty`);
  }
});

test('web pages that a nurse may not open', async ({ web, centre, patient }) => {
  await web.signIn(await centre.createProfessional({ name: 'Sara Gil', role: 'nurse' }));
  await navigateToText(web, `/patients/${patient.id}`, 'Not available');
  await captureWeb(web, 'states/record-forbidden');
  await navigateToText(web, '/centre/audit-log', 'administrators can open this page');
  await captureWeb(web, 'states/centre-forbidden');
});

test('web start without a server', async ({ web }) => {
  await web.page.route('**/auth/refresh', route => route.abort());
  await web.openPath('/');
  await expect(web.page.getByText('No connection to the server')).toBeVisible();
  await captureWeb(web, 'states/start-offline', PHONE_VIEWPORT);
});

test('web script that fails to load', async ({ web, pharmacist }) => {
  await web.signIn(pharmacist);
  await waitForContent(web.page);
  await web.page.route('**/web/assets/*.js', route => route.abort());
  await web.page.getByRole('link', { name: 'Drugs' }).click();
  await expect(web.page.getByText('This page could not be shown')).toBeVisible();
  await captureWeb(web, 'states/crash');
});
