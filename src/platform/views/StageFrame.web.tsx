import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import { hearKeysIn } from '../input/keys.web';
import type { StageFrameProps } from './StageFrame.types';

export function StageFrame({
  url,
  title,
  onMessage,
}: StageFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const { origin } = new URL(url, location.href);
    const receive = (event: MessageEvent): void => {
      const page = frame.current?.contentWindow;
      if (page && event.source === page && event.origin === origin) {
        onMessage(event.data, json => page.postMessage(json, origin));
      }
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [url, onMessage]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      allow="camera; microphone; display-capture; autoplay"
      onLoad={({ currentTarget }) => hearKeysIn(currentTarget.contentDocument)}
      style={style}
    />
  );
}

const style: CSSProperties = { width: '100%', height: '100%', border: 0 };
