import { BridgeMessage } from '../../protocol/cobrowseBridge';
import { allowance } from './allowance';

const LONGEST_MESSAGE = 16_000;
/** In a tenth of a second; scrolling and pointing at once take about twenty. */
const MOST_MESSAGES = 60;

/** Returns a reader for what a page sends. Floods, and anything but bridge messages, read as null. */
export function bridgeReader(): (data: unknown) => BridgeMessage | null {
  const mayRead = allowance(MOST_MESSAGES, 100);
  return data => {
    if (
      typeof data !== 'string' ||
      data.length > LONGEST_MESSAGE ||
      !mayRead()
    ) {
      return null;
    }
    try {
      return BridgeMessage.parse(JSON.parse(data));
    } catch {
      return null;
    }
  };
}
