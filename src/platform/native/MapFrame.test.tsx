import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import type {MapFrameHandle} from '../views';
import {MapFrame} from './MapFrame';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

function renderFrame() {
  const ref = createRef<MapFrameHandle>();
  const onMessage = jest.fn();
  const webViews: {postMessage: jest.Mock}[] = [];
  render(
    <MapFrame
      ref={ref}
      html="<html></html>"
      title="Map"
      onMessage={onMessage}
    />,
    {
      createNodeMock() {
        webViews.push({postMessage: jest.fn()});
        return webViews.at(-1);
      },
    },
  );
  return {ref, onMessage, webViews};
}

test("passes on the page's messages", () => {
  const {onMessage} = renderFrame();

  fireEvent(screen.getByLabelText('Map'), 'message', {
    nativeEvent: {data: '{"type":"ready"}'},
  });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'posts to a new web view after %s',
  eventName => {
    const {ref, webViews} = renderFrame();

    fireEvent(screen.getByLabelText('Map'), eventName);
    ref.current?.postMessage('state');

    expect(webViews.map(webView => webView.postMessage.mock.calls)).toEqual([
      [],
      [['state']],
    ]);
  },
);

test.each([
  ['about:blank', true],
  ['https://example.test/', false],
])('allows navigation to %s: %p', (url, expectedDecision) => {
  renderFrame();

  expect(
    screen.getByLabelText('Map').props.onShouldStartLoadWithRequest({url}),
  ).toBe(expectedDecision);
});
