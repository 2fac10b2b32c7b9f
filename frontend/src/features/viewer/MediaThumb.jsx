import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePicture } from '../../hooks/useFiles';
import { useText } from '../../hooks/useText';
import { MediaViewer } from './MediaViewer';
import { useStyles } from './viewer.styles';

const ROOM_FOR_WORDS = 120;

function clockOf(seconds) {
  const whole = Math.max(1, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** A square thumbnail of a sent `media` record or a picked `file`. It opens the photo or plays the video. */
export function MediaThumb({ file, media = file, size = 160, ...props }) {
  const styles = useStyles();
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const { data: picture, isPaused } = usePicture(media);
  const video = media.purpose === 'video';
  return (
    <>
      <Touchable
        aria-label={t(video ? 'files.playVideo' : 'files.openPhoto')}
        onPress={() => setOpen(true)}
        style={[styles.thumb, { width: size, height: size }]}
        testID={`thumb-${media.purpose}`}
        {...props}
      >
        <Icon name={isPaused ? 'cloud-off-outline' : video ? 'video-outline' : 'image-outline'} size={32} />
        {isPaused && size >= ROOM_FOR_WORDS && (
          <Text size="caption" color="secondary" align="center">
            {t('app.availableOnline')}
          </Text>
        )}
        {picture && (
          <Image
            source={picture.uri ? { uri: picture.uri } : picture}
            accessibilityLabel=""
            recyclingKey={media.id}
            cachePolicy="memory"
            style={styles.picture}
          />
        )}
        {video && (
          <View style={styles.duration}>
            <Icon name="play" color="onScrim" size={20} />
            {Number.isFinite(media.durationSec) && (
              <Text size="caption" bold color="onScrim">
                {clockOf(media.durationSec)}
              </Text>
            )}
          </View>
        )}
      </Touchable>
      {open && <MediaViewer media={media} onClose={() => setOpen(false)} />}
    </>
  );
}
