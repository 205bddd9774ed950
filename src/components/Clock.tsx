import type { ComponentProps, ReactElement } from 'react';
import { formatDuration } from '../../client/duration';
import { useNow } from '../hooks';
import { Text } from './kit';

type Props = ComponentProps<typeof Text> & { since: number };

/** The time since a moment on the server's clock. Only this text renders again each second. */
export function Clock({ since, ...props }: Props): ReactElement {
  const now = useNow();
  return (
    <Text role="timer" tabular {...props}>
      {formatDuration(Math.round((now - since) / 1000))}
    </Text>
  );
}
