import { useEffect, useState } from 'react';
import { codeCheck, codeRequest } from '#common/schemas/accounts.js';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { ASKS_FOR_SERVER, serverUrl } from '../config/server';
import { useSession } from '../contexts/SessionContext';
import { showError, showSuccess } from '../hooks/useAction';
import { useText } from '../hooks/useText';
import { requestCode, verifyCode } from '../services/accounts';
import { awaitedCodeEmail, forgetAwaitedCode, rememberAwaitedCode } from '../services/awaitedCode';
import { EntryForm } from './EntryForm';
import { EntryPage } from './EntryPage';
import { ServerStep } from './ServerStep';

const sendCode = (email) => requestCode({ email }).then(() => rememberAwaitedCode(email));

function EmailStep({ email, onSent, onChangeServer }) {
  const { t } = useText();
  const { expired } = useSession();
  return (
    <EntryPage
      welcome
      title={t('entry.signIn')}
      hint={t('entry.emailHint')}
      below={
        ASKS_FOR_SERVER && (
          <Button
            variant="plain"
            icon="swap-horizontal"
            label={t('entry.server.change')}
            onPress={onChangeServer}
          />
        )
      }
    >
      <Notice tone="amber" message={expired && t('entry.expired')} />
      <EntryForm
        schema={codeRequest}
        values={{ email }}
        onSubmit={(values) => sendCode(values.email).then(() => onSent(values.email))}
        button={{ label: t('entry.sendCode'), testID: 'sign-in-submit' }}
        name="email"
        label={t('entry.email')}
        inputMode="email"
        autoComplete="email"
        testID="sign-in-email"
      />
    </EntryPage>
  );
}

/** Each code voids the one before, so a second tap must not ask for another. */
function ResendButton({ email, onSent }) {
  const { t } = useText();
  const [busy, setBusy] = useState(false);
  async function resend() {
    setBusy(true);
    await sendCode(email).then(onSent, showError);
    setBusy(false);
  }
  return (
    <Button
      variant="secondary"
      label={t('entry.resend')}
      busy={busy}
      onPress={resend}
      testID="sign-in-resend"
    />
  );
}

function CodeStep({ email, onBack }) {
  const { t } = useText();
  const { signIn } = useSession();
  const [resends, setResends] = useState(0);
  function onResent() {
    setResends(resends + 1);
    showSuccess(t('entry.resent'));
  }
  async function verify(values) {
    const session = await verifyCode(values);
    await forgetAwaitedCode();
    await signIn(session);
  }
  return (
    <EntryPage title={t('entry.enterCode')} email={email} hint={t('entry.codeHint')}>
      <EntryForm
        key={resends}
        code
        schema={codeCheck}
        values={{ email, code: '' }}
        onSubmit={verify}
        button={{ label: t('entry.signIn'), testID: 'sign-in-submit' }}
        name="code"
        label={t('entry.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        testID="sign-in-code"
      />
      <ResendButton email={email} onSent={onResent} />
      <Button variant="plain" label={t('entry.changeEmail')} onPress={onBack} />
    </EntryPage>
  );
}

export function SignInScreen() {
  const [step, setStep] = useState(null);
  const [email, setEmail] = useState('');
  useEffect(() => {
    awaitedCodeEmail().then((address) => {
      setEmail(address ?? '');
      setStep(serverUrl() ? (address ? 'code' : 'email') : 'server');
    });
  }, []);
  function onBack() {
    forgetAwaitedCode();
    setStep('email');
  }
  function onSent(address) {
    setEmail(address);
    setStep('code');
  }
  if (!step) return null;
  if (step === 'server') return <ServerStep onDone={() => setStep('email')} />;
  if (step === 'code') return <CodeStep email={email} onBack={onBack} />;
  return <EmailStep email={email} onSent={onSent} onChangeServer={() => setStep('server')} />;
}
