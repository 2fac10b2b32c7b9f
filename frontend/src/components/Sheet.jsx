import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { useText } from '../hooks/useText';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { Row } from './Layout';
import { useStyles } from './Overlays.styles';
import { Text } from './Text';

/**
 * Open for as long as it is rendered. `scroll={false}` gives a list of its own a tall sheet. iOS shows one
 * sheet over another only if it is rendered inside it.
 */
export function Sheet({ title, onClose, footer, scroll = true, children, testID = 'sheet' }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk, cramped } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Layer transparent title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, desk && styles.centred]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[styles.sheet, desk && styles.floating, !scroll && styles.tall, { paddingBottom: bottom }]}
          testID={testID}
        >
          <Row style={styles.header}>
            <Text heading size={cramped ? 'body' : 'heading'} style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="secondary"
              label={t('app.close')}
              onPress={onClose}
              testID="sheet-close"
            />
          </Row>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}
