import { act, screen } from '@testing-library/react';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { api, queryClient } from '../../shared/api';
import { idleLock } from '../../shared/session';
import { playAlarmSound } from './alarmSound';
import { AlertWatcher } from './AlertWatcher';
import { showBrowserNotification } from './browserNotifications';

vi.mock('./alarmSound');
vi.mock('./browserNotifications');

function stubCounts(redAlertIds: string[], unassignedRedCount = redAlertIds.length): void {
  vi.spyOn(api, 'get').mockResolvedValue({
    redAlertIds,
    redCount: redAlertIds.length,
    unassignedRedCount,
    amberCount: 0,
    overdueCount: 0,
    centreOverdueCount: 0,
  });
}

async function advanceTime(durationMs: number): Promise<void> {
  await act(() => vi.advanceTimersByTimeAsync(durationMs));
}

async function renderWatcher(redAlertIds: string[], unassignedRedCount?: number): Promise<void> {
  stubCounts(redAlertIds, unassignedRedCount);
  renderWithProviders(<AlertWatcher />);
  await advanceTime(1);
}

async function refetchCounts(redAlertIds: string[]): Promise<void> {
  stubCounts(redAlertIds);
  void queryClient.invalidateQueries();
  await advanceTime(1);
}

beforeEach(() => {
  vi.clearAllMocks();
  vi.useFakeTimers();
  idleLock.unlock();
  document.title = 'Patients';
});

describe('AlertWatcher', () => {
  it('sounds and notifies for a new red alert that leaves the count unchanged', async () => {
    await renderWatcher(['closed'], 0);

    await refetchCounts(['new']);

    expect(playAlarmSound).toHaveBeenCalledOnce();
    expect(showBrowserNotification).toHaveBeenCalledExactlyOnceWith(
      'New red alert',
      expect.objectContaining({ tag: 'new' }),
      expect.any(Function),
    );
  });

  it('repeats the sound each minute while a red alert is unassigned', async () => {
    await renderWatcher(['unassigned']);

    await advanceTime(120_000);

    expect(playAlarmSound).toHaveBeenCalledTimes(3);
  });

  it('stays silent for a red alert that already has an assignee', async () => {
    await renderWatcher(['assigned'], 0);

    await advanceTime(120_000);

    expect(playAlarmSound).not.toHaveBeenCalled();
  });

  it('sounds and shows the count while the console is locked', async () => {
    idleLock.lock();
    await renderWatcher([]);

    await refetchCounts(['new']);

    expect(playAlarmSound).toHaveBeenCalledOnce();
    expect(screen.getByText('1 red alert')).toBeInTheDocument();
  });

  it('keeps the count in the title when a page changes the title', async () => {
    await renderWatcher(['first', 'second']);

    document.title = 'Drugs';
    await advanceTime(1);

    expect(document.title).toBe('⚠ 2 red alerts · Drugs');
  });

  it('restores the title when the last red alert is closed', async () => {
    await renderWatcher(['first']);

    await refetchCounts([]);

    expect(document.title).toBe('Patients');
  });
});
