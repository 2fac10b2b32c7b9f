import { ChatScreen } from './ChatScreen';
import { ThreadScreen } from './ThreadScreen';

export default {
  Chat: { component: ChatScreen, path: 'chat' },
  Thread: { component: ThreadScreen, path: 'chat/:threadId' },
};
