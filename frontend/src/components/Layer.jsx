import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Modal, Platform } from 'react-native';
import { useDialogHost } from '../contexts/DialogContext';
import { LayerOverlays, ORIENTATIONS } from './Overlays';

/** A modal that can show dialogs and toasts over itself. It is open for as long as it is rendered. */
export function Layer({ title, transparent, onClose, children }) {
  const { question, covered } = useDialogHost();
  // A browser's Back button, or a link, can change the screen underneath. Sign-in has no navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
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
