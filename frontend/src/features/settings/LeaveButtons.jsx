import { Button } from '../../components/Button';
import { useConfirm } from '../../contexts/DialogContext';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useOutbox } from '../../hooks/useOutbox';
import { useText } from '../../hooks/useText';
import { deleteMe } from '../../services/accounts';

/** Signing out and deleting the sign-in. Both wipe the device, so both warn about anything unsent. */
export function LeaveButtons() {
  const { t } = useText();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const count = useOutbox().items.length;
  const deletion = useAction(deleteMe, { onSuccess: signOut });

  const asking = (action, confirmLabel, leave) => async () => {
    const message = [count > 0 && t('settings.unsent', { count }), t(`settings.${action}Hint`)]
      .filter(Boolean)
      .join('\n\n');
    if (await confirm({ title: t(`settings.${action}Title`), message, confirmLabel, danger: true })) leave();
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('app.signOut')}
        onPress={asking('signOut', t('app.signOut'), signOut)}
        testID="sign-out"
      />
      <Button
        variant="dangerOutline"
        label={t('settings.deleteSignIn')}
        busy={deletion.isPending}
        onPress={asking('deleteSignIn', t('settings.deleteSignIn'), deletion.mutate)}
        testID="delete-sign-in"
      />
    </>
  );
}
