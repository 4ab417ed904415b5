import type { Role } from '@latvus/domain/api/accounts.ts';

export interface TestLogin {
  email: string;
  password: string;
  displayName: string;
  role: Role;
}

export const TEST_LOGINS: [TestLogin, TestLogin] = [
  { email: 'aino@latvus.example', password: 'demo-forest', displayName: 'Aino Korhonen', role: 'admin' },
  { email: 'mikko@latvus.example', password: 'demo-forest', displayName: 'Mikko Rantala', role: 'member' },
];
