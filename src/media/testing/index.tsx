import { Text, View } from 'react-native';
import { useMediaState } from '../useMediaState';
import { FakeMediaRoom } from './FakeMediaRoom';

/** Stands in for src/media under Jest. */
export const mediaRoom = new FakeMediaRoom();
/** @public Screens reach it through `jest.mock`, which knip cannot follow. */
export { useMediaState };

export function Stage() {
  const { tiles } = useMediaState(mediaRoom);
  return (
    <View testID="stage">
      {(mediaRoom.room || mediaRoom.previewing) && (
        <Text testID="tile">You</Text>
      )}
      {tiles.map(({ id, displayName }) => (
        <Text key={id} testID="tile">
          {displayName}
        </Text>
      ))}
    </View>
  );
}
