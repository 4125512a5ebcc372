import { act, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { skinRashProtocol } from '../../../../server/data/symptomProtocols/skinRash';
import { renderWithProviders, testProfessional } from '../../../test/render';
import { api } from '../api';
import { LocalizedTextInput } from '../forms';
import { ContentEditor } from './ContentEditor';

const PROTOCOL = { ...skinRashProtocol, sortOrder: 1 };
const CHANGED_AT = '2027-01-12T07:00:00.000Z';

/** Renders an editor of the protocol's title against one in-memory entry. */
async function renderEditor(account = testProfessional) {
  const entry = {
    key: 'skin_rash',
    published: { version: 1, body: PROTOCOL, publishedAt: CHANGED_AT, isStarterContent: true },
    draft: null,
  };
  const updateEntry = (changes: object) => structuredClone(Object.assign(entry, changes));
  vi.spyOn(api, 'get').mockImplementation(async () => structuredClone(entry));
  vi.spyOn(api, 'put').mockImplementation(async (_path, { body }) =>
    updateEntry({ draft: { body, updatedAt: CHANGED_AT } }),
  );
  vi.spyOn(api, 'post').mockImplementation(async () =>
    updateEntry({
      published: { ...entry.published, version: 2, body: entry.draft.body },
      draft: null,
    }),
  );
  const router = renderWithProviders(
    <ContentEditor
      kind="symptomProtocol"
      contentKey="skin_rash"
      describeIssue={issue => `Fix ${issue.path}`}
    >
      {({ form }) => <LocalizedTextInput label="Title" {...form.getInputProps('title')} />}
    </ContentEditor>,
    { account },
  );
  return {
    entry,
    router,
    updateEntry,
    titleInput: await screen.findByLabelText('Title (English)'),
  };
}

it('publishes what is in the form, saved or not', async () => {
  const { entry, titleInput } = await renderEditor();
  await userEvent.type(titleInput, 'es');

  await userEvent.click(screen.getByRole('button', { name: 'Publish' }));
  await userEvent.click(
    within(screen.getByRole('dialog')).getByRole('button', { name: 'Publish' }),
  );

  expect(await screen.findByText('Published, version 2')).toBeVisible();
  expect(entry.published.body.title.en).toBe('Skin rashes');
});

it('marks the field instead of publishing while the validator objects', async () => {
  const { titleInput } = await renderEditor();
  await userEvent.clear(titleInput);

  await userEvent.click(screen.getByRole('button', { name: 'Publish' }));

  expect(titleInput).toBeInvalid();
  expect(screen.queryByRole('dialog')).not.toBeInTheDocument();
});

it('saves an incomplete draft', async () => {
  const { entry, titleInput } = await renderEditor();
  await userEvent.clear(titleInput);

  await userEvent.click(screen.getByRole('button', { name: 'Save draft' }));

  await screen.findByText(/Draft saved/);
  expect(entry.draft.body.title.en).toBe('');
  expect(screen.queryByText('Unsaved changes')).not.toBeInTheDocument();
});

it("does not overwrite a colleague's newer draft", async () => {
  const { updateEntry, titleInput } = await renderEditor();
  await userEvent.type(titleInput, 'es');
  updateEntry({ draft: { body: PROTOCOL, updatedAt: CHANGED_AT } });

  await userEvent.click(screen.getByRole('button', { name: 'Save draft' }));

  expect(await screen.findByRole('button', { name: 'Load their version' })).toBeVisible();
  expect(api.put).not.toHaveBeenCalled();
});

it('asks before unsaved changes are left', async () => {
  const { router, titleInput } = await renderEditor();
  await userEvent.type(titleInput, 'es');

  await act(() => router.navigate('/patients'));

  expect(screen.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  expect(router.state.location.pathname).toBe('/');
});

it('is read-only for a professional who is not an administrator', async () => {
  const { titleInput } = await renderEditor({ ...testProfessional, isAdministrator: false });

  expect(titleInput).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeInTheDocument();
});
