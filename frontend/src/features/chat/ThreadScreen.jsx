import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useUser } from '../../contexts/SessionContext';
import { useText } from '../../hooks/useText';
import { useThread } from '../../hooks/useThreads';
import { Conversation } from './Conversation';
import { useTrays } from './useTrays';

export function ThreadScreen({ navigation, route }) {
  const { threadId, quoteRequestId, messageId } = route.params;
  const { t } = useText();
  const { role, companyName } = useUser();
  const query = useThread(threadId);
  const trayOf = useTrays();
  const newRequest = role === 'manager' &&
    query.data && {
      icon: 'clipboard-plus-outline',
      label: t('chat.newRequest'),
      onPress: () => navigation.navigate('RequestComposer', { ownerId: query.data.ownerId }),
      testID: 'chat-new-request',
    };
  return (
    <Screen
      title={(role === 'manager' ? query.data?.ownerName : companyName) ?? t('app.tabs.chat')}
      actions={[newRequest]}
      scroll={false}
    >
      <Loaded query={query}>
        {(thread) => (
          <Conversation
            key={thread.id}
            thread={thread}
            tray={trayOf(thread)}
            messageId={messageId}
            quoteRequestId={quoteRequestId}
            onQuoteDone={() => navigation.setParams({ quoteRequestId: undefined })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
