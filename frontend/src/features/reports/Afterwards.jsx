import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { useLayout } from '../../hooks/useLayout';

const styles = StyleSheet.create({ unseen: { opacity: 0 } });

/**
 * On a phone, draws what lies further down just after the rest, so that the top of the page answers a tap at once.
 * Meanwhile the figures of an earlier `subject` keep their room, and cannot be seen.
 */
export function Afterwards({ subject, gap = 'xl', children }) {
  const latest = useMemo(() => ({ subject, children }), [subject, children]);
  const deferred = useDeferredValue(latest, {});
  const drawn = useLayout().desk ? latest : deferred;
  return (
    <Column gap={gap} style={drawn.subject !== subject && styles.unseen}>
      {drawn.children}
    </Column>
  );
}
