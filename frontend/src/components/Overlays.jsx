import { useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useDialogHost } from '../contexts/DialogContext';
import { useLayout } from '../hooks/useLayout';
import { usePhrases } from '../hooks/usePhrases';
import { useText } from '../hooks/useText';
import { HEADER_HEIGHT, space } from '../styles/theme';
import { Button } from './Button';
import { Facts } from './Card';
import { Row } from './Layout';
import { Notice } from './Notice';
import { useStyles } from './Overlays.styles';
import { Text } from './Text';

const DOUBLE_TAP = 400;

/** An iPhone holds a modal upright unless told otherwise, though the app under it turns. */
export const ORIENTATIONS = ['portrait', 'landscape'];

/** Outlasts a dialog by a moment, so that the second tap of a double tap does not land on the page behind it. */
function TapShield({ active }) {
  const [shown, setShown] = useState(false);
  if (active && !shown) setShown(true);
  useEffect(() => {
    const timer = !active && setTimeout(() => setShown(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [active]);
  return shown && <View style={StyleSheet.absoluteFill} />;
}

function Dialog({ title, message, facts, confirmLabel, danger, answer }) {
  const styles = useStyles();
  const { t } = useText();
  const { cramped } = useLayout();
  const phrases = usePhrases();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={[styles.scrim, styles.centred]}>
        <View style={styles.dialog} testID="dialog">
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Text heading size={cramped ? 'body' : 'title'} style={phrases}>
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="secondary" style={phrases}>
                {message}
              </Text>
            )}
            {facts && <Facts items={facts} />}
          </ScrollView>
          <Row wrap style={styles.footer}>
            <Button
              grow
              variant="secondary"
              label={t('app.cancel')}
              onPress={() => answer(false)}
              testID="dialog-cancel"
            />
            <Button
              grow
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
              testID="dialog-confirm"
            />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

function ToastCard({ tone, text1, isVisible }) {
  const styles = useStyles();
  return isVisible && <Notice tone={tone} role="alert" title={text1} style={styles.toast} testID="toast" />;
}

const TOASTS = {
  success: (toast) => <ToastCard tone="green" {...toast} />,
  error: (toast) => <ToastCard tone="red" {...toast} />,
  info: (toast) => <ToastCard tone="blue" {...toast} />,
};

/** A confirm dialog and toasts. Each Layer has its own, since it covers those at the root. */
export function LayerOverlays({ question }) {
  const { top } = useSafeAreaInsets();
  // At a desk the header has room for a toast, and the toolbar below it is in use.
  const offset = useLayout().desk ? space.xs : HEADER_HEIGHT + space.sm;
  return (
    <>
      <TapShield active={Boolean(question)} />
      {question && <Dialog {...question} />}
      <Toast config={TOASTS} topOffset={top + offset} />
    </>
  );
}

export const Overlays = () => <LayerOverlays question={useDialogHost().question} />;
