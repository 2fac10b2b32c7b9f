import { useState } from 'react';
import { codeCheck, codeRequest } from '#common/schemas/accounts.js';
import { Button } from '../components/Button';
import { Field } from '../components/fields/Field';
import { TextField } from '../components/fields/TextField';
import { Notice } from '../components/Notice';
import { useSession } from '../contexts/SessionContext';
import { showError, showSuccess } from '../hooks/useAction';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useText } from '../hooks/useText';
import { requestCode, verifyCode } from '../services/accounts';
import { EntryPage } from './EntryPage';

function EmailStep({ email, onSent }) {
  const { t } = useText();
  const { expired } = useSession();
  const form = useSchemaForm(codeRequest, { email });
  const submit = form.submit(async (values) => {
    await requestCode(values);
    onSent(values.email);
  });
  return (
    <EntryPage title={t('entry.signIn')} hint={t('entry.emailHint')}>
      <Notice tone="amber" message={expired && t('entry.expired')} />
      <Field
        form={form}
        name="email"
        as={TextField}
        label={t('entry.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        testID="sign-in-email"
      />
      <Notice tone="red" message={form.failure} />
      <Button label={t('entry.sendCode')} busy={form.busy} onPress={submit} testID="sign-in-submit" />
    </EntryPage>
  );
}

function CodeStep({ email, onBack }) {
  const { t } = useText();
  const { signIn } = useSession();
  const form = useSchemaForm(codeCheck, { email, code: '' });
  const submit = form.submit(async (values) => signIn(await verifyCode(values)));
  const resend = () => requestCode({ email }).then(() => showSuccess(t('entry.resent')), showError);
  return (
    <EntryPage title={t('entry.enterCode')} hint={t('entry.codeHint', { email })}>
      <Field
        form={form}
        name="code"
        as={TextField}
        label={t('entry.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        testID="sign-in-code"
      />
      <Notice tone="red" message={form.failure} />
      <Button label={t('entry.signIn')} busy={form.busy} onPress={submit} testID="sign-in-submit" />
      <Button variant="secondary" label={t('entry.resend')} onPress={resend} testID="sign-in-resend" />
      <Button variant="plain" label={t('entry.changeEmail')} onPress={onBack} />
    </EntryPage>
  );
}

export function SignInScreen() {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep email={email} onSent={(address) => setStep({ email: address, sent: true })} />
  );
}
