import { screen } from '@testing-library/react-native';

import {
  buildAnsweredScan,
  buildHairProfile,
  buildScan,
  buildScanPhoto,
} from '../support/hairBuilders';
import { replyTimeout } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

async function renderResult(scan = buildScan(), replies) {
  const app = await renderApp('/scans/scan-1', {
    replies: {
      'GET /scans/:scanId': scan,
      'PATCH /scans/:scanId': ({ body }) => buildAnsweredScan(scan, body),
      'GET /profile': buildHairProfile({ porosity: 'unknown' }),
      ...replies,
    },
  });
  await screen.findByText('Thickness');
  return app;
}

function getCorrections(api) {
  return api.getRequests('PATCH /scans/:scanId').map(request => request.body);
}

test('gives the confidence of the curl family, not of the letter', async () => {
  await renderResult();

  expect(screen.getByText(/82% confidence in type 3\./)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '3A' })).toBeChecked();
});

test('marks only the low-confidence value for a check', async () => {
  await renderResult();

  expect(screen.getAllByText('Check this')).toHaveLength(1);
  expect(screen.getByText(/Roll one strand/)).toBeOnTheScreen();
});

test('names the open questions beside the next step', async () => {
  await renderResult();

  expect(
    screen.getByRole('button', { name: 'Confirm thickness first' })
  ).toBeOnTheScreen();
});

test('confirms a value with one tap', async () => {
  const { api, user } = await renderResult();

  await user.press(screen.getByRole('radio', { name: 'Fine' }));

  expect(await screen.findByText('Confirmed by you')).toBeOnTheScreen();
  expect(screen.queryByText('Check this')).toBeNull();
  expect(getCorrections(api)).toEqual([{ thickness: 'fine' }]);
});

test('corrects a confident value from its sheet', async () => {
  const { user } = await renderResult();

  await user.press(screen.getByRole('button', { name: 'Damage: Low. Change' }));
  await user.press(screen.getByRole('radio', { name: 'High' }));

  expect(await screen.findByText('Changed by you from Low')).toBeOnTheScreen();
});

test('corrects the curl pattern to another family', async () => {
  const { user } = await renderResult();

  await user.press(screen.getByRole('button', { name: /^Curl pattern/ }));
  await user.press(screen.getByRole('radio', { name: '4B' }));

  expect(await screen.findByText('Coily')).toBeOnTheScreen();
});

test('keeps the question open when the answer is not saved', async () => {
  const { user } = await renderResult(buildScan(), {
    'PATCH /scans/:scanId': replyTimeout(),
  });

  await user.press(screen.getByRole('radio', { name: 'Coarse' }));

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Coarse' })).not.toBeChecked();
});

test('asks for the pattern of styled hair before continuing', async () => {
  const { user } = await renderResult(buildScan({ isStyled: true }));
  const getContinueButton = () =>
    screen.getByRole('button', { name: 'Continue to tests' });
  expect(screen.queryByText('Type 3A')).toBeNull();
  expect(getContinueButton()).toBeDisabled();

  await user.press(screen.getByRole('button', { name: 'Pick my pattern' }));
  await user.press(screen.getByRole('radio', { name: '4C' }));

  await screen.findByText('Picked by you');
  expect(getContinueButton()).toBeEnabled();
});

test('says which photo was left out of the analysis', async () => {
  const photos = [buildScanPhoto({ hairRegion: [] }), buildScanPhoto()];
  const { user } = await renderResult(buildScan({ photos }));
  expect(screen.getByLabelText(/with the hair outlined/)).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Show photo 1' }));

  expect(screen.getByText(/we left it out/)).toBeOnTheScreen();
});

test('continues to the first test', async () => {
  const { user } = await renderResult();

  await user.press(screen.getByRole('button', { name: 'Continue to tests' }));

  expect(await screen.findByText('The float test')).toBeOnTheScreen();
});

test('leads to the profile when every test has a result', async () => {
  const { user } = await renderResult(buildScan(), {
    'GET /profile': buildHairProfile(),
  });

  await user.press(
    await screen.findByRole('button', { name: 'See my profile' })
  );

  expect(screen).toHavePathname('/my-hair');
});

test('shows an earlier scan without controls', async () => {
  await renderResult(buildScan({ isCurrent: false }));

  expect(screen.getByText(/This is an earlier scan/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByText('Change')).toBeNull();
});
