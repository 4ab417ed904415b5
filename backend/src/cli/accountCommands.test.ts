import { expect, it, onTestFinished, vi } from 'vitest';

import { ApiClient } from '../../../dev/test/apiClient.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { DAY_MS } from '../platform/durations.ts';
import { createAccountCommand } from './accountCommands.ts';

it('with SIGNUP=invited, the operator creates the first admin, and only an open invitation allows sign-up', async () => {
  let timeMs = Date.now();
  const clock = { now: () => new Date(timeMs) };
  const server = await startTestServer({ storage: 'memory', clock, environment: { SIGNUP: 'invited' } });
  onTestFinished(server.stop);
  const anna = new ApiClient(server.url);
  const signUp = (email: string) => anna.request('POST', '/auth/signup', { email, password: 'long enough' });
  const refusal = { status: 403, body: { code: 'notInvited' } };
  expect(await signUp('anna@example.com')).toMatchObject(refusal);

  const printLine = vi.spyOn(console, 'log').mockReturnValue();
  await expect(createAccountCommand.run(server.context, ['anna'])).rejects.toThrow('Usage');
  await createAccountCommand.run(server.context, ['Anna@example.com', 'Anna', 'Aho']);
  const password = printLine.mock.lastCall![0].split(' ').at(-1);
  Object.assign(anna, await anna.requestBody('POST', '/auth/login', { email: 'anna@example.com', password }));
  expect(anna.user.displayName).toBe('Anna Aho');
  await anna.requestBody('POST', '/team', { name: 'Metsätiimi' });
  for (const email of ['ben@example.com', 'late@example.com'])
    await anna.requestBody('POST', '/team/members', { email });

  expect((await signUp(' Ben@Example.com')).status).toBe(200);
  timeMs += 15 * DAY_MS;
  expect(await signUp('late@example.com')).toMatchObject(refusal);
});
