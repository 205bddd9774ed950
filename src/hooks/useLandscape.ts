import { useWindowDimensions } from 'react-native';

const TWO_PANES_FROM = 800;

/** Whether two panes fit side by side. Otherwise they are stacked. */
export function useLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= TWO_PANES_FROM;
}
