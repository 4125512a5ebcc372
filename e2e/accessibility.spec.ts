import { expect, test } from './support/fixtures';
import { CAPECITABINE_PRESCRIPTION, createSymptomPayload } from './support/symptoms';
import { listAccessibilityViolations, type Web } from './support/web';

const RECORD_TABS = [
  '',
  'timeline',
  'treatment',
  'measurements',
  'symptoms',
  'questionnaires',
  'messages',
  'care-team',
];

const CONSOLE_PATH_GROUPS = {
  worklist: ['/patients', '/alerts', '/messages', '/access-codes', '/account', '/no-such-page'],
  content: [
    '/drugs',
    '/drugs/capecitabine',
    '/protocols/symptoms',
    '/protocols/symptoms/diarrhoea',
    '/protocols/measurements',
    '/questionnaires',
    '/questionnaires/adherence',
  ],
  centre: [
    ...['contact', 'emergency', 'consent', 'security', 'approval'].map(
      section => `/centre/settings/${section}`,
    ),
    ...['staff', 'care-teams', 'deletion-requests', 'audit-log'].map(tab => `/centre/${tab}`),
  ],
};

async function listViolationsOfPages(web: Web, paths: string[]) {
  const violations: string[] = [];
  for (const path of paths) {
    await web.openPath(path);
    await expect(web.page.getByRole('heading', { level: 1 })).toBeAttached();
    await expect(web.page.locator('[aria-busy="true"]')).toHaveCount(0);
    await expect(web.page.getByText('Page not found'), path).toHaveCount(
      path === '/no-such-page' ? 1 : 0,
    );
    violations.push(
      ...(await listAccessibilityViolations(web.page)).map(violation => `${path} ${violation}`),
    );
  }
  return violations;
}

test.beforeEach(async ({ patient, pharmacist }) => {
  await pharmacist.api.post(`/patients/${patient.id}/medications`, CAPECITABINE_PRESCRIPTION);
  await patient.api.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));
});

test('axe finds nothing on the signed-out pages', async ({ web }) => {
  expect(await listViolationsOfPages(web, ['/sign-in', '/invitation', '/recovery'])).toEqual([]);
});

for (const [groupName, paths] of Object.entries(CONSOLE_PATH_GROUPS)) {
  test(`axe finds nothing on the ${groupName} pages`, async ({ web, pharmacist }) => {
    await web.signIn(pharmacist);

    expect(await listViolationsOfPages(web, paths)).toEqual([]);
  });
}

for (const [viewer, colorScheme] of [
  ['pharmacist', 'light'],
  ['patient', 'dark'],
] as const) {
  test(`axe finds nothing in the patient record as the ${viewer} sees it in ${colorScheme}`, async ({
    addWeb,
    patient,
    pharmacist,
  }) => {
    const web = await addWeb({ colorScheme });
    await web.signIn({ patient, pharmacist }[viewer]);

    expect(
      await listViolationsOfPages(
        web,
        RECORD_TABS.map(tab => `/patients/${patient.id}/${tab}`),
      ),
    ).toEqual([]);
  });
}
