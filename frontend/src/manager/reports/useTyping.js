import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { newClientId } from '../../services/device/ids';
import { sameContent, valuesOf } from './reportValues';

const stampOf = (report) => (report ? `${report.id} ${report.version}` : 'none');

/**
 * What the manager has typed over a report. It stays on the device until it is saved, with the version that it
 * started from. With nothing typed, `values` follow the server; with something, a newer version is a `conflict`.
 */
export function useTyping({ property, month, report }) {
  const [typed, setTyped, loaded] = useDraft(`report:${property.id}:${month}`, null);
  const saved = useMemo(() => valuesOf(report), [report]);
  const values = typed?.values ?? saved;
  const base = typed?.base ?? stampOf(report);
  const outdated = base !== stampOf(report);

  // Callbacks read through this, so that a keystroke draws one line again and not hundreds.
  const latest = useRef();
  latest.current = { values, base };

  const edit = useCallback(
    (change, base = latest.current.base) => {
      const { values } = latest.current;
      latest.current = { base, values: { ...values, ...change(values) } };
      // A correction that is sent again unchanged is a replay; once edited, it is another correction.
      setTyped({ ...latest.current, clientId: newClientId() });
    },
    [setTyped],
  );
  const discard = useCallback(() => setTyped(null), [setTyped]);
  const rebase = (onto) => edit(() => ({}), stampOf(onto));

  // A save whose reply was lost turns up as a newer version with the same content.
  const arrived = outdated && sameContent(values, report);
  useEffect(() => {
    if (arrived) discard();
  }, [arrived, discard]);

  return {
    loaded,
    values,
    clientId: typed?.clientId,
    dirty: Boolean(typed),
    conflict: outdated && !arrived,
    edit,
    discard,
    /** Carries on from the report as it is now. */
    keep: () => rebase(report),
    /** After `values` were saved as `result`. Whatever was typed while the save was under way is kept. */
    settle: (result) => (latest.current.values === values ? discard() : rebase(result)),
  };
}
