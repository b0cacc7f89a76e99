export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** A manipulation context for a source image of the given size. */
export function createManipulatorContext({ width, height }) {
  const context = {
    resize: jest.fn(() => context),
    crop: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ compress }) => ({
        uri: `file:///cache/ImageManipulator/quality-${compress}.jpg`,
        width,
        height,
      }),
    })),
  };
  return context;
}

export const ImageManipulator = {
  manipulate: jest.fn(() =>
    createManipulatorContext({ width: 1200, height: 1600 })
  ),
};
