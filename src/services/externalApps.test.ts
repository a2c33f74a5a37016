import { Linking, Platform } from 'react-native';
import { callPhoneNumber, openDirections } from './externalApps';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

it('opens the platform’s maps app', () => {
  openDirections({ lat: 42.556, lon: -0.0000001 });

  const expected = Platform.select({
    android: /^geo:0,0\?q=42\.556000,-0\.000000$/,
    ios: /maps\.apple\.com\/\?daddr=42\.556000,-0\.000000&/,
  });
  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(expected!));
});

it.each([
  ['(555) 010-0199', 'tel:5550100199'],
  ['+49 (0)171/123.45', 'tel:+4917112345'],
])('dials %s as %s', (phoneNumber, expected) => {
  callPhoneNumber(phoneNumber);

  expect(openUrl).toHaveBeenLastCalledWith(expected);
});
