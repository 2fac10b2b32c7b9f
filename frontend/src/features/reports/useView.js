import { useState } from 'react';

/**
 * What a report screen shows. It starts from the route's params and follows a link that brings new ones, but holds
 * when its tab is pressed, which brings none.
 */
export function useView(params) {
  const [state, setState] = useState({ params, view: params ?? {} });
  if (params && params !== state.params) setState({ params, view: params });
  const change = (changes) => setState((old) => ({ ...old, view: { ...old.view, ...changes } }));
  return [state.view, change];
}
