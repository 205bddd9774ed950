import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { LinkViewProps } from './LinkView.types';

/** A tablet loads the page itself, so a site that refuses frames still shows. */
export const LINKS_ARE_FRAMED: boolean = false;

export function LinkView({ url, title, onError }: LinkViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      // What fails this list is handed to the system, so the check below does the refusing.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        /^(https:|about:blank$)/.test(request.url)
      }
      onOpenWindow={() => {}}
      mediaCapturePermissionGrantType="deny"
      incognito
      // Without a profile of its own, Android would clear every WebView's cookies.
      profile="shared-links"
      startInLoadingState
      onError={onError}
      onRenderProcessGone={onError}
    />
  );
}
