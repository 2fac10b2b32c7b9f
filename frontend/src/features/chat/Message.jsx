import { memo } from 'react';
import { View } from 'react-native';
import { formatTime } from '#common/format.js';
import { isDeletable } from '#common/messages.js';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConfirm } from '../../contexts/DialogContext';
import { useUser } from '../../contexts/SessionContext';
import { useLayout } from '../../hooks/useLayout';
import { useDeleteMessage } from '../../hooks/useMessages';
import { useText } from '../../hooks/useText';
import { DocumentCard } from '../documents/DocumentCard';
import { DecisionNote } from '../requests/DecisionNote';
import { RequestCard } from '../requests/RequestCard';
import { useStyles } from './Message.styles';
import { Bubble, CardFrame, Quote, Thumbs } from './MessageParts';
import { startsDay } from './rows';

const QUOTED_LENGTH = 80;

function Deleted() {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View style={[styles.bubble, styles.outlined]}>
      <Text size="small" color="secondary">
        {t('chat.deleted')}
      </Text>
    </View>
  );
}

/** What a message shows, from the top. */
function partsOf(message, mine) {
  const { kind, requestId, documentId, media, text } = message;
  const card = (element) => <CardFrame key="card">{element}</CardFrame>;
  if (message.deletedAt) return [<Deleted key="deleted" />];
  if (kind === 'request') return [card(<RequestCard requestId={requestId} />)];
  if (kind === 'decision') return [card(<DecisionNote message={message} />)];
  return [
    requestId && <Quote key="quote" requestId={requestId} />,
    documentId && card(<DocumentCard documentId={documentId} />),
    media.length > 0 && <Thumbs key="media" media={media} mine={mine} />,
    text && <Bubble key="text" text={text} mine={mine} />,
  ].filter(Boolean);
}

const Time = ({ message }) => (
  <Text size="caption" color="secondary">
    {formatTime(message.sentAt)}
  </Text>
);

function TimeAndDelete({ message }) {
  const styles = useStyles();
  const { t } = useText();
  const confirm = useConfirm();
  const { mutate } = useDeleteMessage();

  async function remove() {
    const { id, text, documentId } = message;
    const question = {
      title: t('chat.deleteTitle'),
      message: t(documentId ? 'chat.deleteDocumentHint' : 'chat.deleteHint'),
      facts: [
        [
          t('chat.message'),
          text?.length > QUOTED_LENGTH ? `${[...text].slice(0, QUOTED_LENGTH).join('')}…` : text,
        ],
      ],
      confirmLabel: t('app.delete'),
      danger: true,
    };
    if (await confirm(question)) mutate(id);
  }

  return (
    <Touchable
      aria-label={t('chat.deleteSentAt', { time: formatTime(message.sentAt) })}
      onPress={remove}
      style={[styles.stamp, styles.mine]}
      testID="message-delete"
    >
      <Icon name="trash-can-outline" color="muted" size={18} />
      <Time message={message} />
    </Touchable>
  );
}

/** A stored message. A manager's side is the company's, so a colleague's message is on it too. */
export const Message = memo(function Message({ message, previous, marked }) {
  const styles = useStyles();
  const { instantDay } = useText();
  const { cramped } = useLayout();
  const mine = message.senderRole === useUser().role;
  const side = mine ? styles.mine : styles.theirs;
  const newDay = startsDay(message, previous);
  const named = message.senderRole === 'manager' && (newDay || previous.senderId !== message.senderId);
  const parts = partsOf(message, mine);
  const stamp =
    mine && isDeletable(message) ? (
      <TimeAndDelete message={message} />
    ) : (
      <View style={[styles.stamp, side]}>
        <Time message={message} />
      </View>
    );

  return (
    <>
      {newDay && <Badge label={instantDay(message.sentAt)} style={styles.day} testID="chat-day" />}
      <View style={[styles.row, side, marked && styles.marked]} testID="message">
        {named && (
          <Text size="caption" color="secondary">
            {message.senderName}
          </Text>
        )}
        {parts.map((part) => (
          <View
            key={part.key}
            style={cramped ? [styles.stack, side] : [styles.line, mine && styles.mineLine]}
          >
            <View style={[styles.parts, cramped && styles.stack, side]}>{part}</View>
            {part === parts.at(-1) ? stamp : <View style={styles.stamp} />}
          </View>
        ))}
      </View>
    </>
  );
});
