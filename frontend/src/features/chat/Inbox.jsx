import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useSearch } from '../../hooks/useSearch';
import { useText } from '../../hooks/useText';
import { useThread, useThreads } from '../../hooks/useThreads';
import { Conversation } from './Conversation';
import { useStyles } from './Inbox.styles';
import { ThreadRow } from './ThreadRow';
import { useTrays } from './useTrays';

function ThreadList({ chosenId, onChoose }) {
  const styles = useStyles();
  const { t } = useText();
  const { cramped } = useLayout();
  const { q, field } = useSearch();
  const empty = q
    ? { icon: 'magnify', tone: 'grey', title: t('app.noMatches') }
    : { icon: 'forum-outline', title: t('chat.noThreads'), hint: t('chat.noThreadsHint') };
  return (
    <>
      <View style={styles.bar}>
        <SearchField
          label={t('chat.search')}
          placeholder={t(cramped ? 'app.search' : 'chat.search')}
          {...field}
        />
      </View>
      <List
        query={useThreads(q)}
        empty={empty}
        extraData={chosenId}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={null}
        renderItem={(thread) => (
          <ThreadRow thread={thread} chosen={thread.id === chosenId} onPress={() => onChoose(thread.id)} />
        )}
      />
    </>
  );
}

function ThreadPane({ threadId, trayOf, navigation }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Loaded query={useThread(threadId)}>
      {(thread) => (
        <>
          <Row style={styles.bar}>
            <Text heading size="heading" numberOfLines={1} style={styles.fill}>
              {thread.ownerName}
            </Text>
            <Button
              variant="secondary"
              icon="clipboard-plus-outline"
              label={t('chat.newRequest')}
              onPress={() => navigation.navigate('RequestComposer', { ownerId: thread.ownerId })}
              testID="chat-new-request"
            />
          </Row>
          <Conversation thread={thread} tray={trayOf(thread)} />
        </>
      )}
    </Loaded>
  );
}

/** A manager's threads. At a desk the chosen one opens beside the list. */
export function Inbox({ navigation, route }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  const trayOf = useTrays();
  const chosenId = route.params?.threadId;
  return (
    <Screen title={t('app.tabs.chat')} scroll={false} wide>
      {desk ? (
        <View style={styles.panes}>
          <View style={styles.listPane}>
            <ThreadList chosenId={chosenId} onChoose={(threadId) => navigation.setParams({ threadId })} />
          </View>
          <View style={styles.threadPane}>
            {chosenId ? (
              <ThreadPane key={chosenId} threadId={chosenId} trayOf={trayOf} navigation={navigation} />
            ) : (
              <EmptyState icon="forum-outline" title={t('chat.choose')} hint={t('chat.chooseHint')} />
            )}
          </View>
        </View>
      ) : (
        <ThreadList onChoose={(threadId) => navigation.navigate('Thread', { threadId })} />
      )}
    </Screen>
  );
}
