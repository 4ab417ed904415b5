import { randomBytes } from 'node:crypto';

import { loginSchema, signupSchema } from '@latvus/domain/api/accounts.ts';

import { createAccount } from '../services/accounts/accounts.ts';
import { setPassword } from '../services/accounts/passwords.ts';
import type { Command } from './command.ts';

const PASSWORD_BYTE_COUNT = 12;

/** A generated password appears in no shell history or process list. */
function generatePassword(): string {
  return randomBytes(PASSWORD_BYTE_COUNT).toString('base64url');
}

export const createAccountCommand: Command = {
  name: 'create-account',
  usage: 'create-account <e-mail> [<name>]',
  async run(context, [email, ...nameWords]) {
    const password = generatePassword();
    const { data, error } = signupSchema.safeParse({ email, password, displayName: nameWords.join(' ') });
    if (error) throw new Error(`${error.issues[0].message} Usage: npm run admin -- ${createAccountCommand.usage}`);
    await createAccount(context, data);
    console.log(`${data.email} can now sign in and create a team. Password: ${password}`);
  },
};

export const resetPasswordCommand: Command = {
  name: 'reset-password',
  usage: 'reset-password <e-mail>',
  async run(context, commandArguments) {
    const email = commandArguments.length === 1 && loginSchema.shape.email.safeParse(commandArguments[0]).data;
    if (!email) throw new Error(`Usage: npm run admin -- ${resetPasswordCommand.usage}`);
    const account = await context.repositories.users.findAccountByEmail(email);
    if (!account) throw new Error(`No account has the e-mail ${email}.`);
    const password = generatePassword();
    await setPassword(context, account.user, password);
    await context.rateLimiters.passwordByAccount.delete(email);
    console.log(`${email} is signed out on all devices. New password: ${password}`);
  },
};
