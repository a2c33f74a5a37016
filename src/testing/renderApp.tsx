import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import type { TestAccount } from './testAccount';
import { createFakeDevice, startServices } from './testServices';

configure({ asyncUtilTimeout: 15_000 });

// A real server's responses arrive at any time, so React cannot expect every update inside act.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** Renders the whole app against the test server, signed in as account if one is given. */
export async function renderApp(account?: TestAccount, device = createFakeDevice()) {
  const services = await startServices(device, account);
  render(<App services={services} />);
  return { services, device };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
