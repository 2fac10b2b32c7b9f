import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { Button } from '../components/Button';
import { Field } from '../components/fields/Field';
import { TextField } from '../components/fields/TextField';
import { Notice } from '../components/Notice';
import { ASKS_FOR_SERVER, serverUrl } from '../config/server';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useText } from '../hooks/useText';
import { chooseServer } from '../services/serverChoice';
import { EntryPage } from './EntryPage';
import { useStyles } from './EntryPage.styles';

const serverForm = z.object({ address: z.string() });

function ServerStep({ onDone }) {
  const { t } = useText();
  const form = useSchemaForm(serverForm, { address: serverUrl() ?? '' });
  const submit = form.submit(({ address }) => chooseServer(address).then(onDone));
  return (
    <EntryPage title={t('files.server.title')} hint={t('files.server.hint')}>
      <Field
        form={form}
        name="address"
        as={TextField}
        label={t('files.server.address')}
        placeholder="owners.example.co.jp"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        testID="server-address"
      />
      <Notice tone="red" message={form.failure} />
      <Button label={t('files.server.connect')} busy={form.busy} onPress={submit} testID="server-connect" />
      {serverUrl() && <Button variant="plain" label={t('app.cancel')} onPress={onDone} />}
    </EntryPage>
  );
}

/** Goes around Sign-in. A phone build that has no server of its own asks for one first, and lets it be changed. */
export function ServerGate({ children }) {
  const styles = useStyles();
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(!serverUrl());
  if (!ASKS_FOR_SERVER) return children;
  if (asking) return <ServerStep onDone={() => setAsking(false)} />;
  return (
    <View style={[styles.page, { paddingBottom: bottom }]}>
      {children}
      <Button
        variant="plain"
        label={t('files.server.change')}
        onPress={() => setAsking(true)}
        testID="server-change"
      />
    </View>
  );
}
