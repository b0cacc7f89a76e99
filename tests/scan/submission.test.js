import { screen } from '@testing-library/react-native';

import { buildScan } from '../support/hairBuilders';
import { replyNever, replyTimeout, replyWithError } from '../support/mockApi';
import { advanceTime } from '../support/renderApp';
import { renderScan } from './renderScan';

jest.mock('expo-camera', () => require('./mockCamera'));

async function submitPhotos(photoCount, replies) {
  const app = await renderScan({ replies });
  await app.takePhotos(photoCount);
  await app.pressButton('Analyse');
  return app;
}

function replyInTurn(...replies) {
  return () => replies.shift();
}

test('sends the uploaded photos in order and opens the result', async () => {
  const { api } = await submitPhotos(3);

  await screen.findByText('Scan result');

  expect(screen).toHavePathname('/scans/scan-1');
  expect(api.getRequests('POST /scans')[0].body).toEqual({
    photoUrls: ['/media/1.jpg', '/media/2.jpg', '/media/3.jpg'],
  });
});

test('shows which photo is being sent', async () => {
  await submitPhotos(2, { 'POST /media': replyNever() });

  expect(await screen.findByText('Sending photo 1 of 2')).toBeOnTheScreen();
});

test('retries only the upload that failed', async () => {
  const { api, pressButton } = await submitPhotos(2, {
    'POST /media': replyInTurn({ url: '/media/a.jpg' }, replyTimeout(), {
      url: '/media/b.jpg',
    }),
  });

  await pressButton('Retry');

  await screen.findByText('Scan result');
  expect(api.getRequests('POST /media')).toHaveLength(3);
  expect(api.getRequests('POST /scans')[0].body.photoUrls).toEqual([
    '/media/a.jpg',
    '/media/b.jpg',
  ]);
});

test('repeats the idempotency key when the analysis timed out', async () => {
  const { api, pressButton } = await submitPhotos(1, {
    'POST /scans': replyInTurn(replyTimeout(), buildScan()),
  });

  await pressButton('Retry');

  await screen.findByText('Scan result');
  const [firstKey, secondKey] = api
    .getRequests('POST /scans')
    .map(request => request.headers['Idempotency-Key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('keeps the photos after a failure', async () => {
  const { pressButton } = await submitPhotos(1, {
    'POST /media': replyTimeout(),
  });

  await pressButton('Back to photos');

  expect(
    screen.getByRole('tab', { name: 'Top photo, taken' })
  ).toBeOnTheScreen();
});

test('asks for a retake when the server sees no hair', async () => {
  const message = "We couldn't see hair clearly—try brighter light";
  const { pressButton } = await submitPhotos(2, {
    'POST /scans': replyWithError(422, 'no_hair', message),
  });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  await pressButton('Retake');
  expect(screen.getAllByRole('tab', { name: /empty/ })).toHaveLength(3);
});

test('removes only the photo whose upload was refused', async () => {
  const { pressButton } = await submitPhotos(2, {
    'POST /media': replyInTurn(
      { url: '/media/a.jpg' },
      replyWithError(413, 'payload_too_large', 'Too large.')
    ),
  });

  await pressButton('Retake');

  expect(
    screen.getByRole('tab', { name: 'Top photo, taken' })
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('tab', { name: 'Length photo, empty' })
  ).toBeSelected();
});

test('makes no scan when the user leaves during the upload', async () => {
  let finishUpload;
  const { api, pressButton } = await submitPhotos(1, {
    'POST /media': () => new Promise(resolve => (finishUpload = resolve)),
  });

  await pressButton('Back');
  await pressButton('Leave');
  finishUpload({ url: '/media/a.jpg' });
  await advanceTime(1000);

  expect(api.getRequests('POST /scans')).toEqual([]);
});
