import { type ReactElement, useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { Failure } from '../../../protocol/cobrowse';
import { recorderWith } from '../../../protocol/cobrowse/mirrorPages';
import { siteOf } from '../../../protocol/cobrowse/place';
import {
  COBROWSE_USER_AGENT,
  type Surface,
} from '../../../protocol/cobrowse/surface';
import type { CobrowsePageProps } from './CobrowsePage.types';

/** Android's `WebViewClient` codes, then iOS's `NSURLError` ones. */
const FAILURES: [Failure, number[]][] = [
  ['not_found', [-2, -1003, -1006]],
  ['timeout', [-8, -1001]],
  ['redirect_loop', [-9, -1007]],
  ['certificate', [-11, 0, 1, 2, 3, 4, 5, -1200, -1201, -1202, -1203, -1204]],
];
/** What a page puts in frames of its own. */
const EMBEDDED = /^(about|blob|data):/;

type Mount = { url: string; script: string; key: number };

/** The live page in a WebView, which stays on the one site that the server has opened. */
export function CobrowsePage({
  page,
  title,
  fetchRecorder,
}: CobrowsePageProps): ReactElement | null {
  const view = useRef<WebView>(null);
  const [mount, setMount] = useState<Mount | null>(null);
  /** Unless a recorder is `speaking`, only a new WebView can load. `left` is the address before. */
  const now = useRef({ url: '', speaking: false, left: '' }).current;

  useEffect(() => {
    const post = (data: string): void => view.current?.postMessage(data);
    async function load(url: string): Promise<void> {
      if (!(await page.mayLoad())) {
        return;
      }
      const { speaking } = now;
      Object.assign(now, { url, speaking: false, left: now.url });
      if (speaking) {
        post(JSON.stringify({ type: 'load', url }));
        return;
      }
      const script = recorderWith(
        { setting: 'webview' },
        await fetchRecorder(),
      );
      setMount(last => ({ url: now.url, script, key: (last?.key ?? 0) + 1 }));
    }
    const surface: Surface = {
      post,
      load: ({ url }) => load(url).catch(() => page.failed('unreachable')),
    };
    page.attach(surface);
    return () => page.detach(surface);
  }, [page, fetchRecorder, now]);

  const isOpened = (url: string): boolean => siteOf(url) === siteOf(now.url);

  function fail(failure: Failure): void {
    // iOS also reports termination on an ordinary unmount, by when the ref is empty.
    if (view.current) {
      now.speaking = false;
      page.failed(failure);
    }
  }

  function mayLoad(url: string, isTopFrame = true): boolean {
    if (EMBEDDED.test(url)) {
      return !isTopFrame || url === 'about:blank';
    }
    if (isTopFrame && !isOpened(url)) {
      page.diverted(url);
      return false;
    }
    return url.startsWith('https:');
  }

  return (
    mount && (
      <WebView
        key={mount.key}
        ref={view}
        source={{ uri: mount.url }}
        accessibilityLabel={title}
        // Android may run the first too late, or not at all. The recorder starts once.
        injectedJavaScriptBeforeContentLoaded={mount.script}
        injectedJavaScript={mount.script}
        onMessage={({ nativeEvent: { data, url } }) => {
          // Frames within the page can post too.
          if (isOpened(url)) {
            now.speaking = true;
            page.receive(data, siteOf(url));
          }
        }}
        // What fails the whitelist opens in the system browser, so the next prop does the refusing.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
          mayLoad(url, isTopFrame)
        }
        // Android goes ahead when the answer above takes 250 ms, and never asks about a POST.
        onLoadStart={({ nativeEvent: { url } }) => {
          const isKnown =
            isOpened(url) ||
            (!now.speaking && siteOf(url) === siteOf(now.left));
          if (!isKnown && !EMBEDDED.test(url)) {
            now.speaking = false;
            setMount(null);
            page.diverted(url);
          }
        }}
        onOpenWindow={({ nativeEvent }) => page.diverted(nativeEvent.targetUrl)}
        onError={({ nativeEvent: { code } }) =>
          fail(
            FAILURES.find(([, codes]) => codes.includes(code))?.[0] ??
              'unreachable',
          )
        }
        // Android files a bad certificate here when the page has yet to commit.
        onLoadSubResourceError={({ nativeEvent }) =>
          nativeEvent.url === now.url && fail('certificate')
        }
        onFileDownload={() => fail('not_a_page')}
        onRenderProcessGone={() => fail('crashed')}
        onContentProcessDidTerminate={() => fail('crashed')}
        // Nothing outlives the view, and the stage's own profile is left alone.
        incognito
        profile="cobrowse"
        mediaCapturePermissionGrantType="deny"
        mediaPlaybackRequiresUserAction
        allowsInlineMediaPlayback
        allowsLinkPreview={false}
        // These keep the layout the same as in the customer's browser.
        userAgent={COBROWSE_USER_AGENT}
        contentMode="mobile"
        textZoom={100}
        setBuiltInZoomControls={false}
        bounces={false}
        automaticallyAdjustContentInsets={false}
      />
    )
  );
}
