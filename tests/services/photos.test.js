import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { isPhotoRejected } from '../../hooks/useUploadPhoto';
import { ApiError } from '../../services/apiError';
import { uploadMedia } from '../../services/mediaUpload';
import { pickPhoto, preparePhotoPart } from '../../services/photos';
import { createManipulatorContext } from '../support/mockImageManipulator';

const PHOTO_URI = 'file:///photo.heic';

function mockSourceImage(size) {
  const context = createManipulatorContext(size);
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return context;
}

/** An upload part builder whose successive files have the given sizes. */
function createPartBuilder(...byteCounts) {
  return async uri => ({ part: uri, byteCount: byteCounts.shift() });
}

describe('preparePhotoPart', () => {
  test.each([
    [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
    [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
    [{ width: 800, height: 600 }, []],
  ])('fits %j within 2,048 pixels', async (size, expectedResizeCalls) => {
    const context = mockSourceImage(size);

    await preparePhotoPart(PHOTO_URI, createPartBuilder(900_000));

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  });

  test('lowers the quality until the file is at most 3 MB', async () => {
    const builder = createPartBuilder(3_000_001, 3_000_000);

    expect(await preparePhotoPart(PHOTO_URI, builder)).toContain(
      'quality-0.75'
    );
  });

  test('rejects a photo that no quality makes small enough', async () => {
    const builder = createPartBuilder(9e6, 8e6, 7e6);

    const error = await preparePhotoPart(PHOTO_URI, builder).catch(
      cause => cause
    );

    expect(isPhotoRejected(error)).toBe(true);
  });

  test('rejects a file that cannot be decoded', async () => {
    mockSourceImage({}).renderAsync.mockRejectedValue(new Error('Corrupt'));

    await expect(
      preparePhotoPart(PHOTO_URI, createPartBuilder())
    ).rejects.toMatchObject({ code: 'invalid_image' });
  });
});

describe('uploadMedia', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startUpload() {
    const request = { onProgress: jest.fn() };
    const api = {
      post: (_url, _formData, config) =>
        new Promise((resolve, reject) => {
          Object.assign(request, config, { resolve });
          config.signal.addEventListener('abort', reject);
        }),
    };
    request.result = uploadMedia(api, {
      part: 'photo',
      purpose: 'scan',
      onProgress: request.onProgress,
    });
    return request;
  }

  test('times out after 15 seconds without progress', async () => {
    const request = startUpload();

    jest.advanceTimersByTime(15_000);

    await expect(request.result).rejects.toMatchObject({ code: 'timeout' });
  });

  test('continues for longer while it makes progress', async () => {
    const request = startUpload();

    for (const progress of [0.3, 0.6, 1]) {
      jest.advanceTimersByTime(10_000);
      request.onUploadProgress({ progress });
    }
    request.resolve({ id: 'media-1' });

    expect(await request.result).toEqual({ id: 'media-1' });
    expect(request.onProgress.mock.calls).toEqual([[0.3], [0.6], [1]]);
  });
});

test('a network failure does not ask for a retake', () => {
  expect(isPhotoRejected(new ApiError({ code: 'offline' }))).toBe(false);
});

test('pickPhoto resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: true,
    assets: null,
  });

  expect(await pickPhoto()).toBeNull();
});
