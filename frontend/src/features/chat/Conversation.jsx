import { ScrollView, View } from 'react-native';
import { EmptyState, Loaded } from '../../components/States';
import { useUser } from '../../contexts/SessionContext';
import { useMarkRead, useMessages } from '../../hooks/useMessages';
import { useText } from '../../hooks/useText';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useStyles } from './Message.styles';
import { useUnsent } from './useUnsent';

const NOT_FETCHED = { items: [], complete: true };

/** A thread's messages over its composer. `messageId` names one to open at. */
export function Conversation({ thread, messageId, ...composer }) {
  const styles = useStyles();
  const { t } = useText();
  const { role } = useUser();
  const query = useMessages(thread.id);
  const unsent = useUnsent(thread.id);
  const history = query.data ?? NOT_FETCHED;
  useMarkRead(thread, query);

  return (
    <View style={styles.fill} testID="conversation">
      {history.items.length + unsent.length > 0 ? (
        <MessageList threadId={thread.id} history={history} unsent={unsent} messageId={messageId} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.blank}>
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon="forum-outline"
                title={t('chat.noMessages')}
                hint={t(`chat.noMessagesHint.${role}`)}
              />
            )}
          </Loaded>
        </ScrollView>
      )}
      <Composer thread={thread} {...composer} />
    </View>
  );
}
