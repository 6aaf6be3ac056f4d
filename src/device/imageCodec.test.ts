import { ImageManipulator } from 'expo-image-manipulator';

import { createDeviceImageCodec } from './imageCodec';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockManipulator() {
  const file = { uri: 'file:///cache/copy.jpg', width: 100, height: 50 };
  const image = { saveAsync: jest.fn().mockResolvedValue(file), release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('transcode resizes to a whole width and releases the bitmap', async () => {
  const { context, image } = mockManipulator();

  const file = await createDeviceImageCodec().transcode('file:///photo.heic', {
    format: 'jpeg',
    quality: 0.6,
    widthPx: 99.6,
  });

  expect(file).toEqual({ uri: 'file:///cache/copy.jpg', widthPx: 100, heightPx: 50 });
  expect(context.resize).toHaveBeenCalledWith({ width: 100 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6 });
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('a file that cannot be decoded is unreadable', async () => {
  const { context } = mockManipulator();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  const result = createDeviceImageCodec().transcode('file:///page.html', { format: 'png' });

  await expect(result).rejects.toMatchObject({ code: 'unreadableImage' });
  expect(context.release).toHaveBeenCalled();
});
