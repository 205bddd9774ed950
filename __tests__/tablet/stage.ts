import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { type FromStage, STAGE_VERSION } from '../../protocol/stage';
import { postedToPage } from './nativeWebView';

/** The native side of the stage's WebView, in place of the page that it would load. */
export const stage = {
  /** A new object whenever the WebView is mounted again. */
  view: () => screen.UNSAFE_getByType('RNCWebView' as never),

  say: (message: FromStage) =>
    act(async () =>
      stage.view().props.onMessage({
        nativeEvent: { data: JSON.stringify(message) },
      }),
    ),

  load(version = STAGE_VERSION) {
    postedToPage.length = 0;
    return stage.say({ type: 'ready', version });
  },

  heard: (type: string) =>
    postedToPage
      .map(json => JSON.parse(json))
      .filter(message => message.type === type),

  wishes: () => stage.heard('wishes').at(-1)?.wishes,

  crash: () =>
    act(async () =>
      stage
        .view()
        .props[
          Platform.OS === 'ios'
            ? 'onContentProcessDidTerminate'
            : 'onRenderProcessGone'
        ]({ nativeEvent: {} }),
    ),
};
