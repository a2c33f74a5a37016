import { ResetConfirmationScreen } from '@/screens/account/ResetConfirmationScreen';
import { ResetRequestScreen } from '@/screens/account/ResetRequestScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignUpScreen } from '@/screens/account/SignUpScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import type { RouteTable } from '../types';

export type AccountParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetRequest: { email: string };
  ResetConfirmation: { email: string };
};

export const accountRoutes: RouteTable<AccountParamList> = {
  Welcome: { component: WelcomeScreen },
  SignUp: { component: SignUpScreen },
  SignIn: { component: SignInScreen },
  ResetRequest: { component: ResetRequestScreen },
  ResetConfirmation: { component: ResetConfirmationScreen },
};
