import { Modal, Platform } from 'react-native';
import { useDialogHost } from '../contexts/DialogContext';
import { LayerOverlays } from './Overlays';

/** A modal that can show dialogs and toasts over itself. It is open for as long as it is rendered. */
export function Layer({ title, transparent, onClose, children }) {
  const { question, covered } = useDialogHost();
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onClose}
    >
      {children}
      <LayerOverlays question={question} />
    </Modal>
  );
}
