import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../contexts/DialogContext';
import { useReloadGuard } from './useReloadGuard';
import { useText } from './useText';

export const discardQuestion = (t) => ({
  title: t('app.discardTitle'),
  message: t('app.discardHint'),
  confirmLabel: t('app.discard'),
  danger: true,
});

/** Asks before the screen closes with unsaved typing. Call the returned function after saving, before leaving. */
export function useDiscardGuard(dirty, question = discardQuestion) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useText();
  const released = useRef(false);

  useReloadGuard(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirm(question(t)))) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
