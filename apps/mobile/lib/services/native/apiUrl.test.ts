import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function configureAddresses(apiUrl: string, hostUri?: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  Object.assign(Constants.expoConfig!, { hostUri });
}

test('EXPO_PUBLIC_API_URL takes precedence over the Metro host', () => {
  configureAddresses('https://api.example.com/', '192.168.1.20:8081');
  expect(getApiUrl()).toBe('https://api.example.com');
});

test('without the variable, the API is on the Metro host', () => {
  configureAddresses('', '192.168.1.20:8081');
  expect(getApiUrl()).toBe('http://192.168.1.20:5050');
});

test('a build with neither names the missing variable', () => {
  configureAddresses('');
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
