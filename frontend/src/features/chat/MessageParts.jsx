import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRequest } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';
import { MediaThumb } from '../viewer/MediaThumb';
import { useStyles } from './Message.styles';

const THUMB_SIZES = { alone: 200, grouped: 112 };

export const CardFrame = (props) => <View style={useStyles().card} {...props} />;

export function Bubble({ text, mine }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, mine ? styles.mineBubble : styles.theirsBubble]}>
      <Text selectable color={mine ? 'onBrand' : 'text'} testID="message-text">
        {text}
      </Text>
    </View>
  );
}

/** `media` holds media records or picked files. */
export function Thumbs({ media, mine }) {
  const styles = useStyles();
  return (
    <View style={[styles.thumbs, mine && styles.mineThumbs]}>
      {media.map((one) => (
        <MediaThumb key={one.id} media={one} size={THUMB_SIZES[media.length > 1 ? 'grouped' : 'alone']} />
      ))}
    </View>
  );
}

/** Names the request that a message asks about, and opens it. */
export function Quote({ requestId, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const { data: request } = useRequest(requestId);
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('RequestDetail', { requestId })}
      style={[styles.quote, style]}
      testID="chat-quote"
    >
      <Icon name="clipboard-text-outline" color="brandText" size={20} />
      <Text size="small" color="brandText" numberOfLines={2} style={styles.shrink}>
        {request ? t('chat.about', { title: request.title }) : t('chat.kinds.request')}
      </Text>
    </Touchable>
  );
}
