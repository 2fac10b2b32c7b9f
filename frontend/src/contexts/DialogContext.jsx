import { createContext, useCallback, useContext, useEffect, useId, useMemo, useRef, useState } from 'react';
import { modalGone } from '../services/device/modals';

const AskContext = createContext(null);
const HostContext = createContext(null);

export function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [hosts, setHosts] = useState([]);

  const hosting = useMemo(() => ({ question, hosts, setHosts }), [question, hosts]);
  return (
    <AskContext value={setQuestion}>
      <HostContext value={hosting}>{children}</HostContext>
    </AskContext>
  );
}

/**
 * `await confirm({title, message?, facts?: [[label, value]], confirmLabel, danger?})` gives true or false, once the
 * dialog has gone. A question is withdrawn, as false, when the component that asked it goes.
 */
export function useConfirm() {
  const setQuestion = useContext(AskContext);
  const unanswered = useRef(null);
  useEffect(() => () => unanswered.current?.(false), []);
  return useCallback(
    (options) =>
      new Promise((resolve) => {
        function answer(confirmed) {
          unanswered.current = null;
          setQuestion((shown) => (shown?.answer === answer ? null : shown));
          modalGone().then(() => resolve(confirmed));
        }
        unanswered.current = answer;
        setQuestion({ ...options, answer });
      }),
    [setQuestion],
  );
}

/**
 * For the root and each modal over it. Only the topmost gets the open `question`, since iOS shows a modal over a
 * sheet only from inside that sheet. `covered` says that a dialog or another modal lies over this one.
 */
export function useDialogHost() {
  const { question, hosts, setHosts } = useContext(HostContext);
  const id = useId();
  useEffect(() => {
    setHosts((current) => [...current, id]);
    return () => setHosts((current) => current.filter((host) => host !== id));
  }, [id, setHosts]);
  const topmost = hosts.at(-1) === id;
  return { question: topmost ? question : null, covered: topmost ? Boolean(question) : hosts.includes(id) };
}
