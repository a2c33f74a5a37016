import { AxiosError } from 'axios';
import { createApiClient } from './client';

it.each([
  ['a timeout on iOS', 'request_timeout', AxiosError.ETIMEDOUT, 'The request timed out.'],
  ['a timeout on Android', 'request_timeout', AxiosError.ERR_NETWORK, 'timeout'],
  ['a refused connection', 'network_unreachable', AxiosError.ERR_NETWORK, 'Failed to connect'],
])('reports %s as %s', async (_description, expected, code, responseText) => {
  const client = createApiClient({ baseUrl: '', getToken: () => null });
  const adapter = () => Promise.reject(new AxiosError('request failed', code, undefined, { responseText }));

  await expect(client.get('/me', { adapter })).rejects.toMatchObject({ code: expected });
});
