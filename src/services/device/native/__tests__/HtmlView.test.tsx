import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlView } from '../HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  render(<HtmlView html="<p>A</p>" accessibilityLabel="Ticket" />);
  return screen.getByLabelText('Ticket');
}

test('the document is shown without scripts or persistent storage', () => {
  expect(renderWebView().props).toMatchObject({
    source: { html: '<p>A</p>' },
    incognito: true,
    cacheEnabled: false,
    domStorageEnabled: false,
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://agency.example/', false],
  ['tel:0000000000', false],
])('a load of %s is allowed: %s', (url, expected) => {
  const { onShouldStartLoadWithRequest } = renderWebView().props;

  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('no origin is passed to another app', () => {
  expect(renderWebView().props.originWhitelist).toEqual(['*']);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'the WebView is remounted after %s',
  eventName => {
    const terminatedWebView = renderWebView();

    fireEvent(terminatedWebView, eventName);

    expect(screen.getByLabelText('Ticket') === terminatedWebView).toBe(false);
  },
);
