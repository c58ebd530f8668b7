import { Linking } from 'react-native';

import { systemApps } from './systemApps';

test('settings open through Linking, which exists on both platforms', async () => {
  await systemApps.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a phone number is dialled without its spaces', async () => {
  await systemApps.dialNumber('030 19240');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:03019240');
});
