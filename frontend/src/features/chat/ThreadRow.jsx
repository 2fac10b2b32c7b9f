import { View } from 'react-native';
import { tokyoDay } from '#common/calendar.js';
import { formatTime } from '#common/format.js';
import { Badge, Count } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Inbox.styles';
import { useUnsent } from './useUnsent';

function previewOf(t, { lastKind, lastText, lastDeletedAt }) {
  if (lastDeletedAt) return t('chat.deleted');
  if (!lastKind) return t('chat.noMessages');
  return lastText && lastKind !== 'decision' ? lastText.replace(/\s+/g, ' ') : t(`chat.kinds.${lastKind}`);
}

export function ThreadRow({ thread, chosen, onPress }) {
  const styles = useStyles();
  const { t, instantDay } = useText();
  const { cramped } = useLayout();
  const unsent = useUnsent(thread.id);
  const unsentStatus = unsent.some(({ status }) => status === 'failed') ? 'failed' : 'queued';
  const { ownerName, lastMessageAt, unreadManager: unread } = thread;
  const when = lastMessageAt && (
    <Text size="caption" color="secondary">
      {(tokyoDay(lastMessageAt) === tokyoDay() ? formatTime : instantDay)(lastMessageAt)}
    </Text>
  );
  return (
    <Touchable
      aria-current={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
      testID="thread-row"
    >
      {!cramped && (
        <View aria-hidden style={[styles.avatar, chosen && styles.chosenAvatar]}>
          <Text bold size="heading" tone="green">
            {[...ownerName][0]}
          </Text>
        </View>
      )}
      <Column grow gap="xs">
        <Row>
          <Text bold numberOfLines={cramped ? 2 : 1} style={styles.fill}>
            {ownerName}
          </Text>
          {!cramped && when}
        </Row>
        <Row>
          <Text
            size="small"
            bold={unread > 0}
            color={unread ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.fill}
          >
            {previewOf(t, thread)}
          </Text>
          <Count
            value={unread}
            role="img"
            aria-label={t('chat.unread', { count: unread })}
            testID="thread-unread"
          />
        </Row>
        {cramped && when}
        {unsent.length > 0 && (
          <Row>
            <Badge status={unsentStatus} label={t(`chat.status.${unsentStatus}`)} />
          </Row>
        )}
      </Column>
    </Touchable>
  );
}
