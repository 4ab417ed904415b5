export type SignedOutParams = {
  SignIn: undefined;
  SignUp: undefined;
};

export type AccountParams = {
  Sync: undefined;
  OverwrittenVersion: { noticeId: string };
  RejectedChange: { groupId: string };
  Drafts: undefined;
  DeletedProperties: undefined;
  TeamEditor: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
