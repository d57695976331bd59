import {
  useLayoutEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type {MapFrameProps} from '../../../src/platform/views';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = {postMessage: message => parent.postMessage(message, '*')};
</script>`;

const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  // A frame whose colour scheme differs from its page's gets an opaque background.
  colorScheme: 'normal',
};

export function MapFrame({
  ref,
  html,
  title,
  onMessage,
}: MapFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The bridge precedes the page's own scripts and its Content-Security-Policy.
  const page = useMemo(
    () => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    [html],
  );

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        frameRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe ref={frameRef} title={title} srcDoc={page} style={FRAME_STYLE} />
  );
}
