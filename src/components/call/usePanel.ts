import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks';
import {
  panelClosed,
  panelOpened,
  selectPanelInView,
} from '../../store/callView';
import type { CallPanel } from './CallPanel';

type Handle = { isOpen: boolean; open: () => void; close: () => void };

export function usePanel({ id }: Pick<CallPanel, 'id'>): Handle {
  const dispatch = useAppDispatch();
  return {
    isOpen: useAppSelector(selectPanelInView(id)),
    open: useCallback(() => dispatch(panelOpened(id)), [dispatch, id]),
    close: useCallback(() => dispatch(panelClosed(id)), [dispatch, id]),
  };
}
