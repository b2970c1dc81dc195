import { postFile } from './filesApi';

async function captureRequestConfig(upload) {
  const api = { post: jest.fn().mockResolvedValue({ data: { fileKey: 'key' } }) };
  await postFile(api, { formPart: new Blob(['content']), ...upload });
  return api.post.mock.calls[0][2];
}

test('the timeout grows with the size of the file', async () => {
  const { timeout } = await captureRequestConfig({ sizeBytes: 2_000_000 });

  expect(timeout).toBe(130_000);
});

test('progress leaves out the multipart overhead', async () => {
  const onProgress = jest.fn();
  const { onUploadProgress } = await captureRequestConfig({ sizeBytes: 1000, onProgress });

  onUploadProgress({ loaded: 400 });
  onUploadProgress({ loaded: 1180 });

  expect(onProgress.mock.calls).toEqual([[400], [1000]]);
});
