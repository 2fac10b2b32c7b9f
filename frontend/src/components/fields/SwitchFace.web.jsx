import { View } from 'react-native';
import { Icon } from '../Icon';
import { useStyles } from './Field.styles';

/** Drawn here, since the web's Switch holds an input, which cannot stand inside the row's own control. */
export function SwitchFace({ value }) {
  const styles = useStyles();
  return (
    <View style={[styles.switchTrack, value && styles.switchOn]}>
      <View style={styles.switchThumb}>{value && <Icon name="check" color="brand" size={18} />}</View>
    </View>
  );
}
