export { type Action, useAction } from './useAction';
export { useBackButton } from './useBackButton';
export { useConnection, useNow, useServerEvent } from './useConnection';
export { useDebounced } from './useDebounced';
export { useListChange, useLive } from './useFreshLists';
export { useLandscape } from './useLandscape';
export { useAppDispatch, useAppSelector, useMe, useToast } from './useStore';
