import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { createPublicClient } from './apiClient.ts';
import { getErrorMessage } from './getErrorMessage.ts';
import { getRefusalMessage } from './refusals.ts';
import { systemRuntime } from './runtime.ts';

async function captureError(handleRequest, config) {
  const server = createServer((_request, response) => handleRequest(response)).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const client = createPublicClient(`http://127.0.0.1:${server.address().port}`, systemRuntime);
  return client.get('/', config).then(expect.unreachable, (error) => error);
}

test.for(['json', 'arraybuffer'])(
  'a refusal carries the server’s message when %s was expected',
  async (responseType) => {
    const body = JSON.stringify({ code: 'tooFewPhotos', message: 'Too few photos.' });
    const error = await captureError((response) => response.writeHead(422).end(body), {
      responseType,
      adapter: 'fetch',
    });
    expect(getRefusalMessage(error)).toBe('Too few photos.');
  },
);

test.for([200, 403, 404, 502])(
  'a proxy’s HTML page with status %i is an error to retry, not a refusal',
  async (status) => {
    const error = await captureError((response) => response.writeHead(status).end('<html>Log in to Wi-Fi</html>'));
    expect(() => getRefusalMessage(error)).toThrow(error);
    expect(getErrorMessage(error)).toMatch(/try again/i);
  },
);

test('a proxy’s size limit is a refusal, so that it cannot block the queue', async () => {
  const error = await captureError((response) => response.writeHead(413).end('<html>Too large</html>'));
  expect(getRefusalMessage(error)).toBe('This is larger than the server accepts.');
});

test('a timeout reads as a connection problem', async () => {
  const error = await captureError(() => undefined, { timeout: 20 });
  expect(getErrorMessage(error)).toBe('Cannot reach the server. Check your connection and try again.');
});
