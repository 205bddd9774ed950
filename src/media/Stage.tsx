import { type ReactElement, useCallback } from 'react';
import { StageFrame } from '../platform/StageFrame';
import { stageRoom } from './StageRoom';

type Props = { serverUrl: string };

export function Stage({ serverUrl }: Props): ReactElement {
  const receive = useCallback((json: string, reply: (json: string) => void) => {
    stageRoom.receive(json, reply);
  }, []);
  return (
    <StageFrame
      url={`${serverUrl}/stage/`}
      title="Video"
      onMessage={receive}
      onLost={cause => stageRoom.detach(cause)}
    />
  );
}
