import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { UseUndoKeys } from './useUndoKeys';

export const useUndoKeys: UseUndoKeys = (commands) => {
  useFocusEffect(
    useCallback(() => {
      function onKeyDown(event: KeyboardEvent): void {
        const isUndoKey = (event.ctrlKey || event.metaKey) && event.key.toLowerCase() === 'z';
        // A text field has an undo of its own.
        if (!commands || !isUndoKey || event.target instanceof HTMLInputElement) return;
        event.preventDefault();
        commands[event.shiftKey ? 'redo' : 'undo']();
      }
      document.addEventListener('keydown', onKeyDown);
      return () => document.removeEventListener('keydown', onKeyDown);
    }, [commands]),
  );
};
