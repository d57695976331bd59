import {
  useImperativeHandle,
  useReducer,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {MapFrameProps} from '../views';

// The library opens a URL outside this list in the browser, without asking the handler below.
const ALL_ORIGINS = ['*'];

const styles = StyleSheet.create({
  transparent: {backgroundColor: 'transparent'},
});

export function MapFrame({
  ref,
  html,
  title,
  onMessage,
}: MapFrameProps): ReactNode {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  // An Android web view cannot be reused after its process ends.
  const [mountCount, remountWebView] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useImperativeHandle(
    ref,
    () => ({postMessage: message => webViewRef.current?.postMessage(message)}),
    [],
  );

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      accessibilityLabel={title}
      source={{html}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      style={styles.transparent}
      containerStyle={StyleSheet.absoluteFill}
      // The page handles every gesture and lays out its own labels.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      textInteractionEnabled={false}
      automaticallyAdjustContentInsets={false}
    />
  );
}
