import { screen } from '@testing-library/react-native';

import { replyOffline, replyWithError } from '../support/mockApi';
import { pressButton } from '../support/pressButton';
import { advanceTime, renderApp, TEST_CREDENTIALS } from '../support/renderApp';

async function openSheet(rowName, replies) {
  const app = await renderApp('/settings', {
    replies: {
      'POST /me/export-link': { signedUrl: '/me/export?signature=abc' },
      'DELETE /me': { id: 'request-1' },
      ...replies,
    },
  });
  await pressButton(app.user, rowName);
  return app;
}

describe('Delete my data', () => {
  const openDeletionSheet = replies => openSheet(/Delete my data/, replies);

  test('keeping the account sends nothing', async () => {
    const { api, user } = await openDeletionSheet();

    await pressButton(user, 'Keep my account');

    expect(screen.queryByText('Delete your data?')).toBeNull();
    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  test('confirming requests the deletion and signs out', async () => {
    const { api, user, deviceServices } = await openDeletionSheet();

    await pressButton(user, 'Delete for good');

    expect(await screen.findByText(/deleting your data/)).toBeOnTheScreen();
    expect(api.getRequests('DELETE /me')).toHaveLength(1);
    expect(await deviceServices.tokenStore.load()).toBeNull();
  });

  test.each([
    ['refused', replyWithError(503, 'unavailable', 'Please try later.')],
    ['offline', replyOffline()],
  ])(
    'a request that is %s shows an error and stays signed in',
    async (_, reply) => {
      const { user, deviceServices } = await openDeletionSheet({
        'DELETE /me': reply,
      });

      await pressButton(user, 'Delete for good');

      expect(
        await screen.findByText(/try later|couldn't connect/)
      ).toBeOnTheScreen();
      expect(await deviceServices.tokenStore.load()).toEqual(TEST_CREDENTIALS);
    }
  );
});

describe('Download my data', () => {
  const openExportSheet = replies => openSheet(/Download my data/, replies);

  async function startSlowDownload() {
    const app = await openExportSheet();
    app.deviceServices.shareRemoteFile.mockImplementation(({ onProgress }) => {
      onProgress(12_300_000);
      return new Promise(() => {});
    });
    await pressButton(app.user, 'Download');
    return app;
  }

  test('the signed link goes to the downloader', async () => {
    const { user, deviceServices } = await openExportSheet();

    await pressButton(user, 'Download');
    await advanceTime(10);

    expect(deviceServices.shareRemoteFile.mock.lastCall[0]).toMatchObject({
      url: 'https://api.test/me/export?signature=abc',
      fileName: 'tresswise-data.zip',
    });
    expect(screen.queryByText('Download your data')).toBeNull();
  });

  test('a download outlasts the request timeout and shows its progress', async () => {
    await startSlowDownload();

    await advanceTime(20_000);

    expect(screen.getByText('12.3 MB downloaded')).toBeOnTheScreen();
  });

  test('cancelling aborts the download', async () => {
    const { user, deviceServices } = await startSlowDownload();

    await pressButton(user, 'Cancel download');

    const [{ signal }] = deviceServices.shareRemoteFile.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  test('a failed download says so and can be repeated', async () => {
    const { user, deviceServices } = await openExportSheet();
    deviceServices.shareRemoteFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton(user, 'Download');

    expect(await screen.findByText(/download didn't finish/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
  });
});
