import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { StageFrameProps } from './StageFrame.types';

export function StageFrame({
  url,
  title,
  onMessage,
  onLost,
}: StageFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  // iOS also reports termination on an ordinary unmount, by when the ref is empty.
  const lose = (cause: string): void => {
    if (view.current) {
      onLost(cause);
    }
  };

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={title}
      style={styles.view}
      // What fails the whitelist opens in the system browser, so the next prop does the refusing.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === url}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onMessage={({ nativeEvent }) =>
        onMessage(nativeEvent.data, json => view.current?.postMessage(json))
      }
      onError={() => lose('did not load')}
      onHttpError={() => lose('did not load')}
      onRenderProcessGone={() => lose('renderer died')}
      onContentProcessDidTerminate={() => lose('renderer died')}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
