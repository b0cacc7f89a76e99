import { ImageManipulator } from 'expo-image-manipulator';

import { checkPhoto } from '../../services/photoCheck';
import { DARK_PIXELS, encodeBase64Jpeg } from '../support/testImages';

function mockSourceImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ base64: encodeBase64Jpeg(DARK_PIXELS) }),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('reports the problem of the decoded copy', async () => {
  mockSourceImage({ width: 3000, height: 4000 });

  expect(await checkPhoto('file:///photo.jpg')).toBe('dark');
});

test('shrinks the longest side to 256 pixels by at most half a step', async () => {
  const context = mockSourceImage({ width: 3000, height: 4000 });

  await checkPhoto('file:///photo.jpg');

  expect(context.resize.mock.calls.flat()).toEqual(
    [2000, 1000, 500, 256].map(height => ({ height }))
  );
});

test('does not enlarge a small photo', async () => {
  const context = mockSourceImage({ width: 200, height: 150 });

  await checkPhoto('file:///photo.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});
