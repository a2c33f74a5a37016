import { createTestAccount } from '@/testing/testAccount';
import { importRoute } from './routes';

it('refuses a file over 20 MB without reading it', async () => {
  const { api } = await createTestAccount('Alex Morgan');
  const readBytes = jest.fn();

  await expect(importRoute(api, { name: 'video.mp4', sizeBytes: 21e6, readBytes })).rejects.toThrow('gpx_too_large');

  expect(readBytes).not.toHaveBeenCalled();
});
