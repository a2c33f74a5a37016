import { signIn } from '@/services/api/account';
import type { AppServices } from '@/services/appServices';
import { togglePro } from './fakeBilling';
import { TEST_PASSWORD, testLogins } from './testLogins';

export interface MenuAction {
  name: string;
  run: () => Promise<void> | void;
}

async function switchUser({ api, auth }: AppServices, email: string): Promise<void> {
  await auth.signOut('userRequest');
  await auth.signIn(await signIn(api, { email, password: TEST_PASSWORD }));
}

/** The development menu's actions on both a phone and a browser. */
export function buildAccountActions(services: AppServices): MenuAction[] {
  return [
    ...testLogins.map(({ displayName, email, description }) => ({
      name: `Sign in as ${displayName} (${description})`,
      run: () => switchUser(services, email),
    })),
    { name: 'Toggle Pro', run: () => togglePro(services) },
  ];
}
