import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';

import { createDeviceServices } from '../../services/device';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async key => items.delete(key),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
}));

const services = createDeviceServices('https://api.test/');

function createCacheFile(...pathParts) {
  const file = new File(Paths.cache, ...pathParts);
  file.create({ intermediates: true, overwrite: true });
  file.write('12345');
  return file;
}

test('the API address loses its trailing slash', () => {
  expect(services.apiUrl).toBe('https://api.test');
});

describe('tokenStore', () => {
  const credentials = { accountId: 'a', accessToken: 'b', refreshToken: 'c' };

  test('loads what it saved', async () => {
    await services.tokenStore.save(credentials);

    expect(await services.tokenStore.load()).toEqual(credentials);
  });

  test('keeps the tokens out of backups', async () => {
    await services.tokenStore.save(credentials);

    expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
      keychainAccessible: 'this-device-only',
    });
  });

  test('is empty once cleared', async () => {
    await services.tokenStore.save(credentials);

    await services.tokenStore.clear();

    expect(await services.tokenStore.load()).toBeNull();
  });
});

describe('fileStorage', () => {
  const { fileStorage } = services;

  test('returns the latest value of a key', async () => {
    await fileStorage.setItem('articles', 'an older and longer value');
    await fileStorage.setItem('articles', 'Crème');

    expect(await fileStorage.getItem('articles')).toBe('Crème');
  });

  test('returns null for a removed key', async () => {
    await fileStorage.setItem('articles', 'value');

    await fileStorage.removeItem('articles');

    expect(await fileStorage.getItem('articles')).toBeNull();
  });

  test('accepts the removal of an absent key', async () => {
    await expect(fileStorage.removeItem('absent')).resolves.toBeUndefined();
  });
});

describe('local media', () => {
  test('an upload part names the file and its size', async () => {
    const { uri } = createCacheFile('ImageManipulator', 'a.jpg');

    expect(await services.createUploadPart(uri)).toEqual({
      part: { uri, name: 'photo.jpg', type: 'image/jpeg' },
      byteCount: 5,
    });
  });

  test.each(['Camera', 'ImagePicker', 'ImageManipulator', 'SharedFiles'])(
    'clearing deletes the files in %s',
    async directoryName => {
      const file = createCacheFile(directoryName, 'a.jpg');

      await services.clearLocalMedia();

      expect(file.exists).toBe(false);
    }
  );

  test('clearing keeps downloaded fonts', async () => {
    const font = createCacheFile('ExponentAsset-font.ttf');

    await services.clearLocalMedia();

    expect(font.exists).toBe(true);
  });

  test('clearing empties the image caches', async () => {
    await services.clearLocalMedia();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

describe('shareRemoteFile', () => {
  const download = {
    url: 'https://api.test/me/export',
    fileName: 'data.zip',
    mimeType: 'application/zip',
    onProgress: jest.fn(),
  };

  beforeEach(() => Sharing.shareAsync.mockClear());

  test('shares the download, in place of an earlier one', async () => {
    createCacheFile('SharedFiles', 'data.zip');

    await services.shareRemoteFile(download);

    const [uri, options] = Sharing.shareAsync.mock.lastCall;
    // expo-file-system's mock writes the URL as the content.
    expect(await new File(uri).text()).toContain(download.url);
    expect(options).toEqual({ mimeType: 'application/zip' });
  });

  test('leaves a file that clearLocalMedia deletes', async () => {
    await services.shareRemoteFile(download);

    await services.clearLocalMedia();

    expect(new File(Sharing.shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  test('deletes a partial download and shares nothing', async () => {
    const partialFile = createCacheFile('SharedFiles', 'data.zip');
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValueOnce(new Error('Connection reset'));

    await expect(services.shareRemoteFile(download)).rejects.toThrow('reset');

    expect(partialFile.exists).toBe(false);
    expect(Sharing.shareAsync).not.toHaveBeenCalled();
  });
});

describe('openBrowserSheet', () => {
  test('opens a plain link in the in-app browser', async () => {
    await services.openBrowserSheet('https://source.test');

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(
      'https://source.test'
    );
  });

  test('waits for the return URL when given one', async () => {
    await services.openBrowserSheet('https://pay.test', 'tresswise://orders');

    expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(
      'https://pay.test',
      'tresswise://orders',
      { preferEphemeralSession: true }
    );
  });
});

test('openSettings opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await services.openSettings();

  expect(openSettings).toHaveBeenCalled();
});
