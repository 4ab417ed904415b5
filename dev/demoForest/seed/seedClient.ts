import { setTimeout as sleep } from 'node:timers/promises';

export interface SeedClient {
  /** Sends a GET without `body` and a POST with it. Rejects with an Error whose `cause` is the HTTP status. */
  sendRequest: <Reply>(path: string, body?: object) => Promise<Reply>;
  uploadFile: <Reply>(path: string, fields: Record<string, string>, content: Blob, fileName: string) => Promise<Reply>;
}

const POLL_INTERVAL_MS = 500;

export function createSeedClient(apiUrl: string, token = ''): SeedClient {
  async function sendRequest<Reply>(path: string, body?: object): Promise<Reply> {
    const isMultipart = body instanceof FormData;
    const response = await fetch(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      // Rendering blocks the event loop for longer than the server keeps an idle connection open.
      headers: {
        Authorization: `Bearer ${token}`,
        Connection: 'close',
        ...(!isMultipart && { 'Content-Type': 'application/json' }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${path} answered ${response.status}: ${await response.text()}`, { cause: response.status });
    return (await response.json()) as Reply;
  }

  return {
    sendRequest,
    uploadFile(path, fields, content, fileName) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', content, fileName);
      return sendRequest(path, form);
    },
  };
}

/** Resolves to null when the request is answered with `status`. */
export function allowStatus<Reply>(status: number, reply: Promise<Reply>): Promise<Reply | null> {
  return reply.catch((error: Error) => (error.cause === status ? null : Promise.reject(error)));
}

/** Polls the layer or mission at `path` until its job has ended. */
export async function waitUntilReady(client: SeedClient, path: string): Promise<void> {
  for (;;) {
    const { state, errorMessage } = await client.sendRequest<{ state: string; errorMessage: string | null }>(path);
    if (state === 'ready') return;
    if (state === 'failed') throw new Error(`${path} failed: ${errorMessage}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
