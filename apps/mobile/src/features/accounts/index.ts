export { SettingsScreen } from './settings-screen';
export { SignInScreen } from './sign-in-screen';
