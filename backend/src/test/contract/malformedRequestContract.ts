import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { EDITABLE_ENTITIES, ENTITY_DEFINITIONS } from '@latvus/domain/records/entities.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import * as payloads from '../../../../dev/test/recordPayloads.ts';
import { listRoutes } from '../listRoutes.ts';
import type { ContractFixture } from './contractFixture.ts';

const BODY_FIELDS = ['email', 'password', 'refreshToken', 'name', 'role', 'invitationCode', 'changes', 'features'];
const MALFORMED_BODIES = [undefined, '{"a":', '[]', 'null', Object.fromEntries(BODY_FIELDS.map((name) => [name, [7]]))];
const MALFORMED_PARAMETERS = ['unknown', '%00', '%E0%A4%A', '..%2F..', 'x'.repeat(3_000)];
const UNUSUAL_VALUES = [
  null,
  '',
  '\0',
  '\ud800',
  -1,
  1e308,
  [],
  [[]],
  [null],
  { toString: 1 },
  '0000-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-12:00',
];

const PAYLOAD_FACTORIES = {
  property: () => payloads.createPropertyPayload(),
  compartment: payloads.createCompartmentPayload,
  damageRecord: payloads.createDamagePayload,
  damageSuggestion: payloads.createSuggestionPayload,
  priceList: () => payloads.createPropertyPayload(),
  samplePlot: (propertyId) => payloads.createDamagePayload(propertyId, { strata: [] }),
  siteMarker: (propertyId) => payloads.createDamagePayload(propertyId, { type: 'landing' }),
  action: payloads.createActionPayload,
  proposal: payloads.createProposalPayload,
  flightMission: payloads.createMissionPayload,
};

export function defineMalformedRequestContract(fixture: ContractFixture) {
  async function expectClientError(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
    const reply = await fixture.anna.request(method, path, body, headers);
    const description = `${method} ${path.slice(0, 60)} returned ${reply.status}`;
    expect(Math.floor(reply.status / 100), description).toBe(4);
    expect(reply.body, description).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    return reply.body.message;
  }

  it('answers 4xx with a message to malformed bodies and parameters on every route', async () => {
    for (const [method, path] of listRoutes(fixture.server.context).map((route) => route.split(' '))) {
      if (path.includes(':')) {
        const body = method === 'PATCH' ? { role: 'admin' } : undefined;
        for (const value of MALFORMED_PARAMETERS)
          await expectClientError(method, path.replace(/\{.*\}/, '').replace(/:\w+/g, value), body);
      } else if (method !== 'GET') {
        for (const body of MALFORMED_BODIES) await expectClientError(method, path, body);
        await expectClientError(method, path, '--part\r\ntruncated', {
          'Content-Type': 'multipart/form-data; boundary=part',
        });
        await expectClientError(method, path, 'not gzip', { 'Content-Encoding': 'gzip' });
      }
    }
    await expectClientError('GET', '/unknown');
  });

  it('names the limit that a push exceeds', async () => {
    const changes = Array(MAX_PUSH_CHANGE_COUNT + 1).fill({});
    expect(await expectClientError('POST', '/sync/push', { changes })).toContain('500 changes');
    expect(await expectClientError('POST', '/sync/push', { changes: ['x'.repeat(MAX_PUSH_BYTES)] })).toContain('16 MB');
  });

  it.each(EDITABLE_ENTITIES)('gives a result for any value in any field of a %s change', async (entity) => {
    const values = [...UNUSUAL_VALUES, ...fc.sample(fc.jsonValue(), { seed: 1, numRuns: 6 })];
    const createPayload = () => PAYLOAD_FACTORIES[entity](fixture.property.id);
    const payloadVariants = Object.keys(ENTITY_DEFINITIONS[entity].schema.shape).flatMap((field) =>
      values.map((value) => payloads.createChange(entity, { ...createPayload(), [field]: value })),
    );
    const envelopeVariants = [
      'id',
      'entity',
      'op',
      'payload',
      'baseChangeId',
      'groupId',
      'changedFields',
      'kind',
    ].flatMap((field) => values.map((value) => payloads.createChange(entity, createPayload(), { [field]: value })));
    for (const changes of splitIntoBatches([...payloadVariants, ...envelopeVariants], MAX_PUSH_CHANGE_COUNT)) {
      expect((await fixture.anna.push(changes)).results).toHaveLength(changes.length);
    }
    const records = (await fixture.ben.pullAll()).records.filter((pulled) => pulled.entity === entity);
    expect(records.filter(({ record }) => !ENTITY_DEFINITIONS[entity].schema.safeParse(record).success)).toEqual([]);
  });

  it('allows a browser on another origin to send a token and read an error', async () => {
    const { status, headers } = await fixture.anna.request('OPTIONS', '/sync/push', undefined, {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'authorization',
      Authorization: '',
    });
    expect([status, headers.get('Access-Control-Allow-Headers')]).toEqual([204, 'authorization']);
    expect((await fixture.anna.request('GET', '/unknown')).headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
}
