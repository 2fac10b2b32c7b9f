import { ScrollView, View } from 'react-native';
import { Loaded } from '../../components/States';
import { ExportButtons } from './ExportButtons';
import { useStyles } from './viewer.styles';

/** Fills its parent with a file once `query` has it, over Save and Share. `source` is for ExportButtons. */
export function FileStage({ query, source, children }) {
  const styles = useStyles();
  if (!query.data)
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.padded}>
        <Loaded query={query} rows={3} />
      </ScrollView>
    );
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <View style={styles.actions}>
        <ExportButtons {...source} testID="file" />
      </View>
    </View>
  );
}
