import { useEffect, useEffectEvent, useState } from 'react';
import { useUser } from '../contexts/SessionContext';
import { useSync } from '../contexts/SyncContext';
import { changeMe } from '../services/accounts';
import { createPushGateway, wantsNotices } from '../services/device/pushGateway';
import { useHome } from './useHome';

/**
 * Returns a function that gives the number for a topic's badge, or 0 if its toggle is off. Where the server keeps
 * a count, that is the number; otherwise it is the notices received since the topic was last on screen.
 */
export function useBadges(topicOnScreen) {
  const user = useUser();
  const { onFrame } = useSync();
  const { data: home } = useHome();
  const [received, setReceived] = useState({});
  const currentUser = useEffectEvent(() => user);

  useEffect(() => {
    const gateway = createPushGateway({ onFrame, currentUser: () => currentUser() });
    gateway.onReceive(({ topic }) =>
      setReceived((counts) => ({ ...counts, [topic]: (counts[topic] ?? 0) + 1 })),
    );
    gateway.register().then((pushToken) => pushToken && changeMe({ pushToken }));
    return () => {
      gateway.unregister();
    };
  }, [onFrame]);

  if (received[topicOnScreen]) setReceived({ ...received, [topicOnScreen]: 0 });

  const counted = { messages: home?.unread, requests: home?.pendingRequests };
  return (topic) => (wantsNotices(user, topic) ? (counted[topic] ?? received[topic] ?? 0) : 0);
}
