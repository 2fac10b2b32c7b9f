import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { useTheme } from '../../contexts/PreferencesContext';
import { useUser } from '../../contexts/SessionContext';
import { useOlderMessages } from '../../hooks/useMessages';
import { useText } from '../../hooks/useText';
import { Message } from './Message';
import { useStyles } from './Message.styles';
import { storedRows, withUnsent } from './rows';
import { UnsentMessage } from './UnsentMessage';
import { useStickToEnd } from './useStickToEnd';

const FROM_BOTTOM = { startRenderingFromBottom: true };
const keyOf = ({ key }) => key;
const typeOf = ({ key, message, unsent }) => (unsent ? 'unsent' : (message?.kind ?? key));

// FlashList opens at the top of its last row, which is not the end of a message taller than the screen.
const END = { key: 'end' };

function Older({ older }) {
  const styles = useStyles();
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <View style={styles.older}>
      {older.isPending ? (
        <ActivityIndicator aria-label={t('app.loading')} color={colors.brandText} />
      ) : (
        <Button
          variant="plain"
          label={t(older.isError ? 'chat.olderFailed' : 'chat.older')}
          onPress={() => older.mutate()}
          testID="chat-older"
        />
      )}
    </View>
  );
}

/** Pages back until the history holds a message, and gives its index: -1 if it is not to be had, null until then. */
function useIndexOf(messageId, { items, complete }, { mutate, isPending, isError }) {
  const index = messageId ? items.findIndex(({ id }) => id === messageId) : -1;
  const searching = Boolean(messageId) && index < 0 && !complete && !isError;
  useEffect(() => {
    if (searching && !isPending) mutate();
  }, [searching, isPending, mutate, items]);
  return searching ? null : index;
}

function Rows({ history, unsent, older, messageId, startIndex }) {
  const styles = useStyles();
  const { t } = useText();
  const { id: userId } = useUser();
  const list = useRef(null);
  const [initialScrollIndex] = useState(startIndex < 0 ? undefined : startIndex);
  const stored = useMemo(() => storedRows(history.items), [history.items]);
  const rows = useMemo(() => [...withUnsent(stored, unsent, userId), END], [stored, unsent, userId]);
  const { away, toEnd, listProps } = useStickToEnd(list, startIndex < 0);
  const lastUnsentId = unsent.at(-1)?.id;
  const followed = useRef(lastUnsentId);

  useEffect(() => {
    if (lastUnsentId && lastUnsentId !== followed.current) toEnd();
    followed.current = lastUnsentId;
  }, [lastUnsentId, toEnd]);

  const renderRow = useCallback(
    ({ item: row }) => {
      if (row === END) return <View style={styles.end} />;
      if (row.unsent) return <UnsentMessage item={row.unsent} />;
      return <Message message={row.message} previous={row.previous} marked={row.message.id === messageId} />;
    },
    [messageId, styles],
  );

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onStartReached={() => !history.complete && !older.isPending && older.mutate()}
        onStartReachedThreshold={1}
        ListHeaderComponent={history.complete ? <View style={styles.older} /> : <Older older={older} />}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        testID="messages"
        {...listProps}
      />
      {away && (
        <IconButton
          icon="chevron-double-down"
          label={t('chat.toLatest')}
          onPress={toEnd}
          style={styles.toEnd}
          testID="chat-latest"
        />
      )}
    </View>
  );
}

export function MessageList({ threadId, ...props }) {
  const styles = useStyles();
  const older = useOlderMessages(threadId);
  const startIndex = useIndexOf(props.messageId, props.history, older);
  return startIndex === null ? (
    <View style={styles.blank}>
      <Older older={older} />
    </View>
  ) : (
    <Rows key={props.messageId} {...props} older={older} startIndex={startIndex} />
  );
}
