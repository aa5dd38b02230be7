import { Linking } from 'react-native';
import { linking } from '../../src/adapters/linking';

test.each([
  ['+82212345678', 'tel:+82212345678'],
  ['(02) 1234-5678', 'tel:0212345678'],
  ['119', 'tel:119'],
])('dials %s as %s', async (phone, expectedUrl) => {
  await linking.dialPhone(phone);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('dialPhone rejects on a device with no dialer', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(linking.dialPhone('119')).rejects.toThrow('Unable to open URL');
});

test("opens the app's system settings", async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
