import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  buildCheckIn,
  buildJourneyOverview,
  buildPhoto,
} from '../support/careBuilders';
import { replyTimeout, replyWithError } from '../support/mockApi';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';

const SAVE_ROUTE = 'PUT /journey/check-ins/:checkInId';
const SAVED_OVERVIEW = buildJourneyOverview({
  isCheckInDue: false,
  daysUntilCheckIn: 2,
  checkIns: [buildCheckIn({ photo: buildPhoto('saved') })],
});

async function openSheet(replies, buttonName = 'Check in') {
  const app = await renderApp('/journey', {
    replies: {
      'GET /journey': buildJourneyOverview(),
      'POST /media': buildPhoto('new'),
      [SAVE_ROUTE]: SAVED_OVERVIEW,
      ...replies,
    },
  });
  await pressButton(app.user, buttonName);
  return app;
}

function enterNote(note) {
  fireEvent.changeText(screen.getByLabelText('How is your hair?'), note);
}

async function submitNoteAndPhoto(user) {
  enterNote('Softer');
  await pressButton(user, 'From gallery');
  await screen.findByLabelText('Check-in photo');
  await pressButton(user, 'Save check-in');
}

test('a note and a photo are saved and appear in the timeline', async () => {
  const { api, user } = await openSheet();

  await submitNoteAndPhoto(user);

  expect(await screen.findByText(/The next is in 2 days/)).toBeOnTheScreen();
  expect(api.getRequests(SAVE_ROUTE)[0].body).toEqual({
    note: 'Softer',
    photoUrl: '/media/new.jpg',
  });
});

test('an empty check-in is not sent', async () => {
  const { api, user } = await openSheet();

  await pressButton(user, 'Save check-in');

  expect(await screen.findByText('Write a note or add a photo.')).toBeTruthy();
  expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('a failed upload keeps the note and the photo', async () => {
  const { user } = await openSheet({ 'POST /media': replyTimeout() });

  await submitNoteAndPhoto(user);

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Softer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-in photo')).toBeOnTheScreen();
});

test('a rejected photo asks for another', async () => {
  const { user } = await openSheet({
    'POST /media': replyWithError(422, 'invalid_image', 'Unreadable.'),
  });

  await submitNoteAndPhoto(user);

  expect(await screen.findByText(/Remove it and try another/)).toBeTruthy();
});

test('a retry reuses the upload and the ID of the check-in', async () => {
  const { api, user } = await openSheet({ [SAVE_ROUTE]: replyTimeout() });
  await submitNoteAndPhoto(user);
  await screen.findByText(/That took too long/);
  api.setReplies({ [SAVE_ROUTE]: SAVED_OVERVIEW });

  await pressButton(user, 'Save check-in');

  await screen.findByText('Check-in saved');
  const [first, second] = api.getRequests(SAVE_ROUTE);
  expect(second.params).toEqual(first.params);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test('closing with a note asks before discarding it', async () => {
  const { user } = await openSheet();
  enterNote('Softer');

  await pressButton(user, 'Close');
  await pressButton(user, 'Keep editing');

  expect(screen.getByDisplayValue('Softer')).toBeOnTheScreen();
});

test('a photo can be taken with the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///a' }] });
  const { user } = await openSheet();

  await pressButton(user, 'Take photo');

  expect(await screen.findByLabelText('Check-in photo')).toBeOnTheScreen();
});

test('a denied camera offers the settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { deviceServices, user } = await openSheet();

  await pressButton(user, 'Take photo');
  await pressButton(user, 'Open settings');

  expect(deviceServices.openSettings).toHaveBeenCalled();
});

test('editing the note keeps the stored photo', async () => {
  const { api, user } = await openSheet(
    { 'GET /journey': SAVED_OVERVIEW },
    /Dry ends/
  );

  enterNote('Less dry');
  await pressButton(user, 'Save check-in');

  await screen.findByText('Check-in saved');
  expect(api.getRequests(SAVE_ROUTE)[0]).toMatchObject({
    params: { checkInId: 'check-in-1' },
    body: { note: 'Less dry', photoUrl: '/media/saved.jpg' },
  });
});

test('a deleted check-in leaves the timeline', async () => {
  const { user } = await openSheet(
    {
      'GET /journey': SAVED_OVERVIEW,
      'DELETE /journey/check-ins/:checkInId': buildJourneyOverview(),
    },
    /Dry ends/
  );

  await pressButton(user, 'Delete check-in');
  await pressButton(user, 'Delete');

  expect(await screen.findByText('Record your starting point')).toBeTruthy();
  expect(screen.queryByText('Dry ends')).toBeNull();
});
