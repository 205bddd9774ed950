import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Me } from '../../protocol/agents';
import type { AppDispatch, AppState } from '../store';
import { selectMe } from '../store/selectors';
import { toastShown } from '../store/toast';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** The agent, on any screen behind sign-in. */
export function useMe(): Me {
  return useAppSelector(selectMe)!;
}

export function useToast(): (text: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    text => {
      dispatch(toastShown(text));
    },
    [dispatch],
  );
}
