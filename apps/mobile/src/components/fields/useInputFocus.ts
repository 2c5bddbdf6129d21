import { useState } from 'react';

type InputFocus = {
  isFocused: boolean;
  hasBeenFocused: boolean;
  focusHandlers: { onFocus: () => void; onBlur: () => void };
};

export function useInputFocus(onBlur?: () => void): InputFocus {
  const [status, setStatus] = useState<'untouched' | 'focused' | 'blurred'>('untouched');
  return {
    isFocused: status === 'focused',
    hasBeenFocused: status !== 'untouched',
    focusHandlers: {
      onFocus: () => setStatus('focused'),
      onBlur: () => {
        setStatus('blurred');
        onBlur?.();
      },
    },
  };
}
