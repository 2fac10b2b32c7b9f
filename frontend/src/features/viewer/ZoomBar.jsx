import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { useStyles } from './viewer.styles';

const STEP = 1.5;

/** Buttons for those who do not pinch. `onZoom` gets the factor to zoom by. */
export function ZoomBar({ label, onZoom }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View style={styles.zoomBar}>
      <IconButton
        icon="magnify-minus-outline"
        label={t('files.zoomOut')}
        onPress={() => onZoom(1 / STEP)}
        testID="zoom-out"
      />
      {Boolean(label) && (
        <Text size="small" bold align="center" style={styles.zoomLabel} testID="pdf-page">
          {label}
        </Text>
      )}
      <IconButton
        icon="magnify-plus-outline"
        label={t('files.zoomIn')}
        onPress={() => onZoom(STEP)}
        testID="zoom-in"
      />
    </View>
  );
}
