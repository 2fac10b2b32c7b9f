import { useEffect, useState } from 'react';
import { useUser } from '../contexts/SessionContext';
import { useSync } from '../contexts/SyncContext';
import { changeMe } from '../services/accounts';
import { createPushGateway } from '../services/device/pushGateway';
import { useHome } from './useHome';

/**
 * Returns a function that gives the number for a topic's badge. Where the server keeps a count, that is the number;
 * otherwise it is the notices received since the topic was last on screen. The Settings toggles govern only email.
 */
export function useBadges(topicOnScreen) {
  const { role } = useUser();
  const { onFrame } = useSync();
  const { data: home } = useHome();
  const [received, setReceived] = useState({});

  useEffect(() => {
    const gateway = createPushGateway({ onFrame, role });
    gateway.onReceive(({ topic }) =>
      setReceived((counts) => ({ ...counts, [topic]: (counts[topic] ?? 0) + 1 })),
    );
    gateway.register().then((pushToken) => pushToken && changeMe({ pushToken }));
    return () => {
      gateway.unregister();
    };
  }, [onFrame, role]);

  if (received[topicOnScreen]) setReceived({ ...received, [topicOnScreen]: 0 });

  const counted = { messages: home?.unread, requests: home?.pendingRequests };
  return (topic) => counted[topic] ?? received[topic] ?? 0;
}
