import { ApiError } from '@senda/api-client';
import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import type { ReactNode } from 'react';
import { describe, expect, it, vi } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { api, queryClient, queryKeys } from '../../shared/api';
import { AttachButton } from './AttachButton';
import { AttachmentList } from './AttachmentList';
import { AttachmentTray } from './AttachmentTray';
import { useAttachmentDraft } from './useAttachmentDraft';

function Composer(): ReactNode {
  const draft = useAttachmentDraft();
  return (
    <>
      <AttachButton draft={draft} />
      <AttachmentTray draft={draft} />
    </>
  );
}

async function chooseFiles(type: string, fileNames: string[]): Promise<void> {
  renderWithProviders(<Composer />);
  const input = document.querySelector('input[type=file]') as HTMLInputElement;
  await userEvent.upload(
    input,
    fileNames.map(name => new File(['content'], name, { type })),
    { applyAccept: false },
  );
}

describe('the attachment draft', () => {
  it('names the file whose type is refused', async () => {
    await chooseFiles('text/plain', ['notes.txt']);

    expect(
      await screen.findByText('notes.txt: This kind of file is not accepted here.'),
    ).toBeVisible();
  });

  it('holds five of six files', async () => {
    await chooseFiles('application/pdf', ['1', '2', '3', '4', '5', '6']);

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(5);
  });
});

describe('AttachmentList', () => {
  it('shows a file that arrives after its report', async () => {
    vi.spyOn(api, 'get')
      .mockRejectedValueOnce(new ApiError(404, 'not_found', 'No attachment matches id'))
      .mockResolvedValue({ id: 'video', kind: 'video' } as never);
    renderWithProviders(<AttachmentList ids={['video']} />);
    await screen.findByText('File not received yet');

    await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.worklist() }));

    expect(await screen.findByRole('button', { name: 'Video, 1 of 1' })).toBeVisible();
  });
});
