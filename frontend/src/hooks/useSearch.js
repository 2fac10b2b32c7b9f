import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { isBlank } from '#common/text.js';

const TYPING_PAUSE = 250;

/** `field` holds a SearchField's props. `q` is its text once typing pauses, and empty as soon as it is cleared. */
export function useSearch() {
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed.trim(), TYPING_PAUSE);
  return { q: isBlank(typed) ? '' : settled, field: { value: typed, onChange: setTyped } };
}
