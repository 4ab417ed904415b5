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

export const teamSetupRoutes: RouteTable = {
  TeamSetup: { component: TeamSetupScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};

export const accountRoutes: RouteTable = {
  Sync: { component: SyncScreen },
  OverwrittenVersion: { component: OverwrittenVersionScreen },
  RejectedChange: { component: RejectedChangeScreen },
  Drafts: { component: DraftsScreen },
  DeletedProperties: { component: DeletedPropertiesScreen },
  TeamEditor: { component: TeamEditorScreen },
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
