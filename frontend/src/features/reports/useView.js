import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

// New params draw the whole navigator again, so they wait until the page has been drawn and the taps have paused.
const PARAMS_DELAY = 500;

/**
 * What a report screen shows. It starts from the route's params and follows a link that brings new ones, but holds
 * when its tab is pressed, which brings none. Changes go back into the params, so that they survive a browser's reload.
 */
export function useView({ navigation, route: { params } }) {
  const [state, setState] = useState({ params, view: params });
  if (params && params !== state.params) setState({ params, view: params });
  const { view } = state;

  useFocusEffect(
    useCallback(() => {
      const timer = view !== params && setTimeout(() => navigation.replaceParams(view), PARAMS_DELAY);
      return () => clearTimeout(timer);
    }, [view, params, navigation]),
  );

  const change = useCallback(
    (changes) => setState((old) => ({ ...old, view: { ...old.view, ...changes } })),
    [],
  );
  return [view ?? {}, change];
}
