import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../contexts/DialogContext';
import { useText } from './useText';

/** Asks before the screen closes with unsaved typing. Call the returned function after saving, before leaving. */
export function useDiscardGuard(dirty) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useText();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const question = {
      title: t('app.discardTitle'),
      message: t('app.discardHint'),
      confirmLabel: t('app.discard'),
      danger: true,
    };
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
