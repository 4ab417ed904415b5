import { SignInScreen } from '../../screens/auth/SignInScreen.tsx';
import { SignUpScreen } from '../../screens/auth/SignUpScreen.tsx';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen.tsx';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen.tsx';
import { DeletedPropertiesScreen } from '../../screens/settings/DeletedPropertiesScreen.tsx';
import { DraftsScreen } from '../../screens/sync/DraftsScreen.tsx';
import { OverwrittenVersionScreen } from '../../screens/sync/OverwrittenVersionScreen.tsx';
import { RejectedChangeScreen } from '../../screens/sync/RejectedChangeScreen.tsx';
import { SyncScreen } from '../../screens/sync/SyncScreen.tsx';
import { TeamEditorScreen } from '../../screens/team/TeamEditorScreen.tsx';
import { TeamSetupScreen } from '../../screens/team/TeamSetupScreen.tsx';
import type { RouteTable } from '../types.ts';

export const signedOutRoutes: RouteTable = {
  SignIn: { component: SignInScreen, headerShown: false },
  SignUp: { component: SignUpScreen, headerShown: false },
};

const deleteAccountRoute = { component: DeleteAccountScreen, title: 'Delete account' };

export const teamSetupRoutes: RouteTable = {
  TeamSetup: { component: TeamSetupScreen, title: 'Your team' },
  DeleteAccount: deleteAccountRoute,
};

export const accountRoutes: RouteTable = {
  Sync: { component: SyncScreen, title: 'Sync' },
  OverwrittenVersion: { component: OverwrittenVersionScreen, title: 'Overwritten version' },
  RejectedChange: { component: RejectedChangeScreen, title: 'Rejected change' },
  Drafts: { component: DraftsScreen, title: 'Unfinished drafts' },
  DeletedProperties: { component: DeletedPropertiesScreen, title: 'Deleted properties' },
  TeamEditor: { component: TeamEditorScreen, title: 'Edit team' },
  ChangePassword: { component: ChangePasswordScreen, title: 'Change password' },
  DeleteAccount: deleteAccountRoute,
};
