import { invitationAcceptance } from '#common/schemas/accounts.js';
import { Button } from '../components/Button';
import { useSession } from '../contexts/SessionContext';
import { useText } from '../hooks/useText';
import { acceptInvitation } from '../services/accounts';
import { EntryForm } from './EntryForm';
import { EntryPage } from './EntryPage';

export function WaitingScreen() {
  const { t } = useText();
  const { user, setUser, signOut } = useSession();
  return (
    <EntryPage
      title={t('entry.waiting')}
      email={user.email}
      hint={t('entry.waitingHint')}
      below={
        <Button variant="plain" icon="logout" label={t('app.signOut')} onPress={signOut} testID="sign-out" />
      }
    >
      <EntryForm
        code
        schema={invitationAcceptance}
        values={{ code: '' }}
        onSubmit={async (values) => setUser(await acceptInvitation(values))}
        button={{ label: t('entry.join'), testID: 'invite-submit' }}
        name="code"
        label={t('entry.inviteCode')}
        autoCapitalize="characters"
        testID="invite-code"
      />
    </EntryPage>
  );
}
