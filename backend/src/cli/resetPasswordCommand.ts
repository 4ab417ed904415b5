import { randomBytes } from 'node:crypto';

import { loginSchema } from '@latvus/domain/api/accounts.ts';

import { setPassword } from '../services/accounts/passwords.ts';
import type { Command } from './command.ts';

const PASSWORD_BYTE_COUNT = 12;

/** Generates the password, so that it appears in no shell history or process list. */
export const resetPasswordCommand: Command = {
  name: 'reset-password',
  usage: 'reset-password <e-mail>',
  async run(context, commandArguments) {
    const email = commandArguments.length === 1 && loginSchema.shape.email.safeParse(commandArguments[0]).data;
    if (!email) throw new Error(`Usage: npm run admin -- ${resetPasswordCommand.usage}`);
    const account = await context.repositories.users.findAccountByEmail(email);
    if (!account) throw new Error(`No account has the e-mail ${email}.`);
    const password = randomBytes(PASSWORD_BYTE_COUNT).toString('base64url');
    await setPassword(context, account.user, password);
    await context.rateLimiters.passwordByAccount.delete(email);
    console.log(`${email} is signed out on all devices. New password: ${password}`);
  },
};
