import { useCallback, useDeferredValue, useEffect, useState } from 'react';

/**
 * What a report screen shows. It starts from the route's params and follows a link that brings new ones, but holds
 * when its tab is pressed, which brings none. Changes reach the params, and so survive a browser's reload, only once
 * they are drawn, because new params draw the whole navigator again.
 */
export function useView({ navigation, route: { params } }) {
  const [state, setState] = useState({ params, view: params });
  if (params && params !== state.params) setState({ params, view: params });
  const { view } = state;
  const drawn = useDeferredValue(view) === view;

  useEffect(() => {
    if (drawn && view !== params) navigation.replaceParams(view);
  }, [drawn, view, params, navigation]);

  const change = useCallback(
    (changes) => setState((old) => ({ ...old, view: { ...old.view, ...changes } })),
    [],
  );
  return [view ?? {}, change];
}
