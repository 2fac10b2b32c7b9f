import { invitationAcceptance } from '#common/schemas/accounts.js';
import { Button } from '../components/Button';
import { Field } from '../components/fields/Field';
import { TextField } from '../components/fields/TextField';
import { Notice } from '../components/Notice';
import { useSession } from '../contexts/SessionContext';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useText } from '../hooks/useText';
import { acceptInvitation } from '../services/accounts';
import { EntryPage } from './EntryPage';

export function WaitingScreen() {
  const { t } = useText();
  const { user, setUser, signOut } = useSession();
  const form = useSchemaForm(invitationAcceptance, { code: '' });
  const submit = form.submit(async (values) => setUser(await acceptInvitation(values)));
  return (
    <EntryPage
      title={t('entry.waiting')}
      hint={t('entry.waitingHint', { email: user.email })}
      below={
        <Button variant="plain" icon="logout" label={t('app.signOut')} onPress={signOut} testID="sign-out" />
      }
    >
      <Field
        form={form}
        name="code"
        as={TextField}
        label={t('entry.inviteCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
        testID="invite-code"
      />
      <Notice tone="red" message={form.failure} />
      <Button label={t('entry.join')} busy={form.busy} onPress={submit} testID="invite-submit" />
    </EntryPage>
  );
}
