import { type ReactElement, useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { CobrowseMirrorProps } from './CobrowsePage.types';

const RETRY_MS = 2000;

/** The viewer in a WebView that can go nowhere else. */
export function CobrowseMirror({
  mirror,
  title,
  url,
  labels,
}: CobrowseMirrorProps): ReactElement | null {
  const view = useRef<WebView>(null);
  const [lost, setLost] = useState(false);

  useEffect(() => {
    mirror.attach({ post: data => view.current?.postMessage(data), labels });
    const retry = lost ? setTimeout(() => setLost(false), RETRY_MS) : undefined;
    return () => {
      clearTimeout(retry);
      mirror.attach(null);
    };
  }, [mirror, labels, lost]);

  const lose = (): void => setLost(true);
  return lost ? null : (
    <WebView
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={title}
      onMessage={({ nativeEvent }) => mirror.receive(nativeEvent.data)}
      // What fails the whitelist opens in the system browser, so the next prop does the refusing.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === url}
      onError={lose}
      onHttpError={lose}
      onRenderProcessGone={lose}
      onContentProcessDidTerminate={lose}
      // No asset outlives the view, and the stage's own profile is left alone.
      incognito
      profile="cobrowse"
      allowsLinkPreview={false}
      contentMode="mobile"
      textZoom={100}
      setBuiltInZoomControls={false}
      bounces={false}
      automaticallyAdjustContentInsets={false}
    />
  );
}
