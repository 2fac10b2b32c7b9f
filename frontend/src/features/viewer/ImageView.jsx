import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { UNZOOMED, zoomed } from './imageZoom';
import { Unreadable } from './Unreadable';
import { useStyles } from './viewer.styles';
import { ZoomBar } from './ZoomBar';

const DOUBLE_TAP_ZOOM = 2.5;

/** An image that zooms by pinch, double tap or button, and can then be dragged. */
export function ImageView({ file, title }) {
  const styles = useStyles();
  const [view, setView] = useState(UNZOOMED);
  const [broken, setBroken] = useState(false);
  const change = (step) => setView((current) => zoomed(current, step));

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            change({ factor: scaleChange, at: { x: focalX, y: focalY } }),
          ),
        Gesture.Pan()
          .runOnJS(true)
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => change({ shift: { x: changeX, y: changeY } })),
        Gesture.Tap()
          .runOnJS(true)
          .numberOfTaps(2)
          .maxDistance(20)
          .onStart((at) =>
            setView((current) => zoomed(current, { factor: current.scale > 1 ? 0 : DOUBLE_TAP_ZOOM, at })),
          ),
      ),
    [],
  );

  if (broken) return <Unreadable />;
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => change({ frame: nativeEvent.layout })}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill} testID="image-view">
          <View style={[styles.fill, styles.untouchable, { transform }]}>
            <Image
              source={{ uri: file.uri }}
              accessibilityLabel={title}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={({ source }) => change({ image: source })}
              onError={() => setBroken(true)}
              style={styles.fill}
            />
          </View>
        </View>
      </GestureDetector>
      <ZoomBar onZoom={(factor) => change({ factor })} />
    </View>
  );
}
