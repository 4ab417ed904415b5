import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiClient } from '../../../../dev/test/apiClient.ts';
import { type LiveSocket, openLiveSocket } from '../../../../dev/test/liveSocket.ts';
import { createChange, createDamagePayload } from '../../../../dev/test/recordPayloads.ts';

const RETRY_DELAY_MS = 250;

/** A minimal phone: it retries on the next API process after a failure, and pulls only when its socket connects. */
export class FieldClient {
  readonly api: ApiClient;
  readonly acknowledgedRecordIds: string[] = [];
  readonly acknowledgedPhotosByKey = new Map<string, Buffer>();
  /** Refusals and conflicts, which no fault may cause. */
  readonly unexpectedReplies: string[] = [];
  retryCount = 0;
  private readonly urls: string[];
  private readonly signal: AbortSignal;
  private readonly sockets: LiveSocket[] = [];
  private readonly pulledRecordIds = new Set<string>();

  constructor(api: ApiClient, urls: string[], signal: AbortSignal) {
    this.api = api;
    this.urls = urls;
    this.signal = signal;
  }

  listReceivedRecordIds(): Set<string> {
    const messages = this.sockets.flatMap((socket) => socket.messages);
    const liveIds = messages.flatMap((message) => (message.type === 'change' ? [message.record.id] : []));
    return new Set([...this.pulledRecordIds, ...liveIds]);
  }

  /** Resolves when `signal` is aborted and the socket has closed. */
  async followLiveFeed(): Promise<void> {
    let since = '';
    for (let attemptIndex = 0; !this.signal.aborted; attemptIndex++) {
      const client = this.api.connectTo(this.urls[attemptIndex % this.urls.length]);
      try {
        const socket = await openLiveSocket(client);
        this.sockets.push(socket);
        const { records, nextSince } = await client.pullAll(since);
        for (const { record } of records) this.pulledRecordIds.add(record.id);
        since = nextSince;
        await socket.closeCode;
      } catch {
        this.sockets.at(-1)?.close();
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  async recordDamage(propertyId: string, photo: Buffer): Promise<void> {
    const key = randomUUID();
    const bytes = Buffer.concat([photo, Buffer.from(key)]);
    const change = createChange('damageRecord', createDamagePayload(propertyId, { photoKeys: [key] }));
    const push = await this.sendWithRetries((client) => client.request('POST', '/sync/push', { changes: [change] }));
    const isApplied = push.body.results?.[0].status === 'applied' && push.body.overwriteNotices.length === 0;
    if (isApplied) this.acknowledgedRecordIds.push(change.recordId);
    else this.unexpectedReplies.push(push.bytes.toString());
    const upload = await this.sendWithRetries((client) =>
      client.upload('/media', { recordId: change.recordId, key }, { bytes }),
    );
    if (upload.status === 200) this.acknowledgedPhotosByKey.set(key, bytes);
    else this.unexpectedReplies.push(upload.bytes.toString());
  }

  private async sendWithRetries(sendRequest: (client: ApiClient) => ReturnType<ApiClient['request']>) {
    for (let attemptIndex = 0; ; attemptIndex++) {
      const reply = await sendRequest(this.api.connectTo(this.urls[attemptIndex % this.urls.length])).catch(() => null);
      if (reply && reply.status < 500) return reply;
      this.retryCount++;
      await sleep(RETRY_DELAY_MS);
      this.signal.throwIfAborted();
    }
  }
}
