import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { savedName } from '#common/files.js';
import { IconButton } from '../../components/Button';
import { Layer } from '../../components/Layer';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePicture, useVideoUri } from '../../hooks/useFiles';
import { useText } from '../../hooks/useText';
import { FileStage } from './FileStage';
import { ImageView } from './ImageView';
import { Unreadable } from './Unreadable';
import { useStyles } from './viewer.styles';

function Player({ uri }) {
  const styles = useStyles();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // On web the player can start only once its view is mounted.
  useEffect(() => void player.play(), [player]);
  if (status === 'error') return <Unreadable />;
  return <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />;
}

function Video({ media, name }) {
  const query = useVideoUri(media);
  const source = media.uri ? { file: media } : { path: `/media/${media.id}`, signed: true };
  return (
    <FileStage query={query} source={{ ...source, name }}>
      <Player uri={query.data} />
    </FileStage>
  );
}

function Photo({ media, name, title }) {
  const query = usePicture(media);
  return (
    <FileStage query={query} source={{ file: query.data, name }}>
      <ImageView file={query.data} title={title} />
    </FileStage>
  );
}

/** A photo or video over the whole screen, open for as long as it is rendered. */
export function MediaViewer({ media, onClose }) {
  const styles = useStyles();
  const { t } = useText();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const title = t(`files.${media.purpose}`);
  const Viewer = media.purpose === 'video' ? Video : Photo;
  return (
    <Layer title={title} onClose={onClose}>
      <GestureHandlerRootView
        style={[styles.page, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
        testID="media-viewer"
      >
        <Row style={[styles.header, { paddingTop: top }]}>
          <IconButton
            icon="close"
            color="onBrand"
            label={t('app.close')}
            onPress={onClose}
            testID="media-close"
          />
          <Text heading size="heading" color="onBrand" align="center" style={styles.title}>
            {title}
          </Text>
        </Row>
        <Viewer media={media} title={title} name={savedName(`${title}-${media.id.slice(-6)}`, media.mime)} />
      </GestureHandlerRootView>
    </Layer>
  );
}
