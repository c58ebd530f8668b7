import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderReader() {
  const onLinkPress = jest.fn();
  render(<HtmlView html="<p>Moths</p>" label="Article" onLinkPress={onLinkPress} />);
  return { webView: screen.getByLabelText('Article'), onLinkPress };
}

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'a new web view replaces the old one after %s',
  (eventName) => {
    const { webView } = renderReader();
    fireEvent(webView, eventName);
    expect(screen.getByLabelText('Article') === webView).toBe(false);
  },
);

test('a relative link is reported as an app path', () => {
  const { webView, onLinkPress } = renderReader();
  fireEvent(webView, 'shouldStartLoadWithRequest', { url: 'https://reader.invalid/pest/bed-bug' });
  expect(onLinkPress).toHaveBeenCalledWith('/pest/bed-bug');
});
