import { fireEvent, screen } from '@testing-library/react-native';

import { buildHairProfile } from '../support/hairBuilders';
import { renderApp } from '../support/renderApp';

const SCAN_ENTRY = { profile: buildHairProfile(), changes: [] };
const TEST_ENTRY = {
  profile: buildHairProfile({ id: 'profile-2', version: 2, cause: 'test' }),
  changes: [{ feature: 'porosity', previousValue: 'low', value: 'high' }],
};

function renderHistory(reply) {
  return renderApp('/profile-history', {
    replies: { 'GET /profile/history': reply },
  });
}

test('shows what a version changed', async () => {
  await renderHistory({ entries: [TEST_ENTRY], nextBeforeVersion: null });

  expect(await screen.findByText('Low → High')).toBeOnTheScreen();
});

test('opens the scan behind a version', async () => {
  const { user } = await renderHistory({
    entries: [SCAN_ENTRY],
    nextBeforeVersion: null,
  });

  await user.press(await screen.findByRole('button', { name: 'View scan' }));

  expect(screen).toHavePathname('/scans/scan-1');
});

test('loads earlier versions at the end of the list', async () => {
  await renderHistory(({ query }) =>
    query.beforeVersion === 2
      ? { entries: [SCAN_ENTRY], nextBeforeVersion: null }
      : { entries: [TEST_ENTRY], nextBeforeVersion: 2 }
  );

  fireEvent(await screen.findByText('At-home test'), 'endReached');

  expect(await screen.findByText('Hair scan')).toBeOnTheScreen();
});

test('invites a first scan when there is no history', async () => {
  await renderHistory({ entries: [], nextBeforeVersion: null });

  expect(await screen.findByText('Scan my hair')).toBeOnTheScreen();
});
