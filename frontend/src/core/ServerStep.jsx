import { z } from 'zod';
import { Button } from '../components/Button';
import { serverUrl } from '../config/server';
import { useText } from '../hooks/useText';
import { chooseServer } from '../services/serverChoice';
import { EntryForm } from './EntryForm';
import { EntryPage } from './EntryPage';

const serverForm = z.object({ address: z.string() });

/** A phone build that has no server of its own asks for one before Sign-in. */
export function ServerStep({ onDone }) {
  const { t } = useText();
  return (
    <EntryPage welcome title={t('entry.server.title')} hint={t('entry.server.hint')}>
      <EntryForm
        schema={serverForm}
        values={{ address: serverUrl() ?? '' }}
        onSubmit={({ address }) => chooseServer(address).then(onDone)}
        button={{ label: t('entry.server.connect') }}
        name="address"
        label={t('entry.server.address')}
        hint={t('entry.server.example')}
        inputMode="url"
      />
      {serverUrl() && <Button variant="plain" label={t('app.cancel')} onPress={onDone} />}
    </EntryPage>
  );
}
