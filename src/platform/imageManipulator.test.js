import { ImageManipulator } from 'expo-image-manipulator';

import { imageManipulator } from './imageManipulator';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OUTPUT = { width: 768, height: 1024, mimeType: 'image/jpeg', quality: 0.5 };

function mockContext() {
  const image = {
    width: 3000,
    height: 4000,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///result' }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('measures the decoded image', async () => {
  mockContext();

  expect(await imageManipulator.getDimensions('file:///photo')).toEqual({
    width: 3000,
    height: 4000,
  });
});

test.each([
  ['image/jpeg', 'jpeg'],
  ['image/png', 'png'],
])('resizes and saves as %s', async (mimeType, format) => {
  const { context, image } = mockContext();

  const uri = await imageManipulator.encodeImage('file:///photo', { ...OUTPUT, mimeType });

  expect(context.resize).toHaveBeenCalledWith({ width: 768, height: 1024 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.5 });
  expect(uri).toBe('file:///result');
});

test('releases the bitmaps when saving fails', async () => {
  const { context, image } = mockContext();
  image.saveAsync.mockRejectedValue(new Error('No space'));

  await expect(imageManipulator.encodeImage('file:///photo', OUTPUT)).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
