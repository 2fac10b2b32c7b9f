import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from 'react';

const AskContext = createContext(null);
const HostContext = createContext(null);

export function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [hosts, setHosts] = useState([]);

  const confirm = useCallback(
    (options) =>
      new Promise((resolve) => {
        const answer = (confirmed) => {
          setQuestion(null);
          resolve(confirmed);
        };
        setQuestion({ ...options, answer });
      }),
    [],
  );

  const hosting = useMemo(() => ({ question, hosts, setHosts }), [question, hosts]);
  return (
    <AskContext value={confirm}>
      <HostContext value={hosting}>{children}</HostContext>
    </AskContext>
  );
}

/** `await confirm({title, message?, facts?: [[label, value]], confirmLabel, danger?})` gives true or false. */
export const useConfirm = () => useContext(AskContext);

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
