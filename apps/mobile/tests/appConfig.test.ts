import type { ConfigContext } from 'expo/config';

import configureApp from '@/app.config';

function configureBuild(variables: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
  return configureApp({ config: { android: { package: 'app.cranny' } } } as ConfigContext);
}

afterEach(() => jest.restoreAllMocks());

test('a production build without an API URL fails', () => {
  expect(() => configureBuild({ EAS_BUILD_PROFILE: 'production' })).toThrow('EXPO_PUBLIC_API_URL');
});

test('a development build needs no API URL', () => {
  expect(() => configureBuild({ EAS_BUILD_PROFILE: 'development' })).not.toThrow();
});

test('the Firebase file comes from the environment', () => {
  expect(configureBuild({ GOOGLE_SERVICES_JSON: '/secrets/google.json' }).android).toEqual({
    package: 'app.cranny',
    googleServicesFile: '/secrets/google.json',
  });
});
