export type SignInParamList = {
  Welcome: undefined;
  SignIn: { inviteCode?: string } | undefined;
  StorageMode: undefined;
};
