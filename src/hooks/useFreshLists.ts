import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { type Subject, wentStale } from '../api/queries';
import { type Action, useAction } from './useAction';
import { useServerEvent } from './useConnection';
import { useAppDispatch } from './useStore';

/**
 * `queue.counts` follows every change of a status, a skill or a queue. A list on a screen that
 * is out of sight catches up when it comes back; one in a call's panel has no screen.
 */
export function useLive(list: Subject): void {
  const dispatch = useAppDispatch();
  const screen = useContext(NavigationContext);
  const refresh = useCallback(
    () => dispatch(wentStale(list)),
    [dispatch, list],
  );
  useServerEvent(
    'queue.counts',
    () => screen?.isFocused() !== false && refresh(),
  );
  useEffect(() => screen?.addListener('focus', refresh), [screen, refresh]);
}

/** A command that changes a list, which is then read again. */
export function useListChange<Args extends unknown[]>(
  list: Subject,
  command: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const dispatch = useAppDispatch();
  return useAction((...args: Args) =>
    // Also after a failure: a request that timed out may have been carried out.
    command(...args).finally(() => dispatch(wentStale(list))),
  );
}
