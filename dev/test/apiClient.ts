import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';

import type { User } from '@latvus/domain/api/accounts.ts';
import type { PullResponse, PushResponse } from '@latvus/domain/api/sync.ts';
import type { EditableEntity, Entity, RecordByEntity } from '@latvus/domain/records/entities.ts';

import { createChange, type Payload } from './recordPayloads.ts';

type UploadSource = ({ bytes: Uint8Array | string } | { path: string }) & { fileName?: string };
type ApiReply = Awaited<ReturnType<typeof readReply>>;

async function readReply(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : null,
  };
}

/** Calls the HTTP API as one user, or anonymously while `token` is empty. */
export class ApiClient {
  url: string;
  token = '';
  refreshToken = '';
  password = '';
  user = {} as User & { teamId: string };

  constructor(url: string) {
    this.url = url;
  }

  /** The same session on another API process. */
  connectTo(url: string): ApiClient {
    return Object.assign(new ApiClient(url), this, { url });
  }

  /** Sends a string or FormData `body` as it is, and anything else as JSON. Resolves with any status. */
  async request(method: string, path: string, body?: unknown, headers?: Record<string, string>): Promise<ApiReply> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.url + path, {
      method,
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    return readReply(response);
  }

  /** Returns the reply's body, and throws unless the status is 2xx. */
  async requestBody(method: string, path: string, body?: unknown) {
    const reply = await this.request(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path} returned ${reply.status}: ${reply.bytes.toString()}`);
    return reply.body;
  }

  async upload(path: string, fields: Record<string, string | undefined>, source: UploadSource): Promise<ApiReply> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, value);
    if ('path' in source) form.append('file', await openAsBlob(source.path), source.fileName ?? basename(source.path));
    else form.append('file', new Blob([source.bytes]), source.fileName ?? 'upload');
    return this.request('POST', path, form);
  }

  push(changes: object[]): Promise<PushResponse> {
    return this.requestBody('POST', '/sync/push', { changes });
  }

  /** Returns the stored record, and throws unless the change is applied. */
  async save<Name extends EditableEntity>(entity: Name, payload: Payload): Promise<RecordByEntity[Name]> {
    const [{ status, message, record }] = (await this.push([createChange(entity, payload)])).results;
    if (status !== 'applied') throw new Error(`${entity} ${payload.id} was ${status}: ${message}`);
    return record as RecordByEntity[Name];
  }

  async pullAll(since = ''): Promise<PullResponse> {
    const page: PullResponse = await this.requestBody('GET', `/sync/pull?since=${encodeURIComponent(since)}`);
    if (!page.hasMore) return page;
    const rest = await this.pullAll(page.nextSince);
    const overwriteNotices = page.overwriteNotices.concat(rest.overwriteNotices);
    return { ...rest, records: page.records.concat(rest.records), overwriteNotices };
  }

  async findRecord<Name extends Entity>(entity: Name, id: string): Promise<RecordByEntity[Name] | undefined> {
    const match = (await this.pullAll()).records.findLast(
      (pulled) => pulled.entity === entity && pulled.record.id === id,
    );
    return match?.record as RecordByEntity[Name] | undefined;
  }
}

interface SignupFields {
  email?: string;
  password?: string;
  displayName?: string;
}

export async function signUpUser(url: string, fields?: SignupFields): Promise<ApiClient> {
  const client = new ApiClient(url);
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID(), ...fields };
  const session = await client.requestBody('POST', '/auth/signup', credentials);
  return Object.assign(client, session, { password: credentials.password });
}

export async function createTeamAdmin(url: string, fields?: SignupFields): Promise<ApiClient> {
  const admin = await signUpUser(url, { displayName: 'Anna', ...fields });
  admin.user = (await admin.requestBody('POST', '/team', { name: 'Metsätiimi' })).user;
  return admin;
}

export async function addTeamMember(admin: ApiClient, fields?: SignupFields): Promise<ApiClient> {
  const member = await signUpUser(admin.url, { displayName: 'Ben', ...fields });
  const { invitation } = await admin.requestBody('POST', '/team/members', { email: member.user.email });
  member.user = (await member.requestBody('POST', '/team/join', { invitationCode: invitation.invitationCode })).user;
  return member;
}
