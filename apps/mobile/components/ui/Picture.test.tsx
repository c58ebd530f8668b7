import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { provideTestServices } from '@/tests/services';

import { Picture } from './Picture';

test('a large picture that fails to load falls back to the default width', () => {
  provideTestServices();
  render(<Picture url="/assets/plate" width={1280} />);
  const getImageProps = () => screen.UNSAFE_getByType(Image).props;
  expect(getImageProps().source.uri).toContain('width=1280');
  act(() => getImageProps().onError());
  expect(getImageProps().source.uri).toContain('width=512');
});
