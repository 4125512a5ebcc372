import { MINUTE_MS } from '@senda/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { setUpSchedule } from '../../../test/schedule';

const BANNER_TITLE = /^Your phone’s clock is/;

async function renderWithClockSkew(skewMinutes: number) {
  const schedule = await setUpSchedule();
  schedule.server.clockSkewMs = skewMinutes * MINUTE_MS;
  await schedule.runtime.sync.syncNow();
  await renderApp({ services: schedule.services });
  await findButton(/^21:00, Capecitabine/);
  return schedule;
}

it.each([
  [180, 'Your phone’s clock is 3 h ahead'],
  [-6, 'Your phone’s clock is 6 min behind'],
])('for a skew of %i minutes, says "%s"', async (skewMinutes, expectedTitle) => {
  await renderWithClockSkew(skewMinutes);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('ignores a skew of 5 minutes', async () => {
  await renderWithClockSkew(5);

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('removes the banner on the first tick after the clock is corrected', async () => {
  const { server, setTime } = await renderWithClockSkew(10);
  server.clockSkewMs = 0;

  setTime('01-12 08:25');

  await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).toBeNull());
});
