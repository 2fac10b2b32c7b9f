import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { MB } from '#common/limits.js';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/States';
import { useTheme } from '../../contexts/PreferencesContext';
import { useText } from '../../hooks/useText';
import { readBase64 } from '../../services/device/localFiles';
import { PdfFrame } from './PdfFrame';
import { Unreadable } from './Unreadable';
import { useStyles } from './viewer.styles';
import { ZoomBar } from './ZoomBar';

/** A WebView takes each message as a script, so a large file goes in parts. Base64 splits at any multiple of 4. */
const CHUNK = MB;

function PasswordForm({ wrong, onSubmit }) {
  const { t } = useText();
  const [password, setPassword] = useState('');
  const submit = () => onSubmit(password);
  return (
    <>
      <Notice icon="lock-outline" title={t('files.locked')} message={t('files.lockedHint')} />
      <TextField
        label={t('files.password')}
        value={password}
        onChange={setPassword}
        error={wrong ? t('files.wrongPassword') : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={submit}
        testID="pdf-password"
      />
      <Button label={t('files.unlock')} disabled={!password} onPress={submit} testID="pdf-unlock" />
    </>
  );
}

/** Shows a PDF that is on the device. `state` is the last thing that the viewer page said. */
export function PdfView({ file, title }) {
  const styles = useStyles();
  const { t } = useText();
  const { colors } = useTheme();
  const frame = useRef(null);
  const [state, setState] = useState({ type: 'ready' });
  const send = (command) => frame.current?.send(JSON.stringify(command));
  const fail = () => setState({ type: 'failed' });

  async function sendFile() {
    const base64 = await readBase64(file);
    for (let start = 0; start < base64.length; start += CHUNK)
      send({ type: 'chunk', base64: base64.slice(start, start + CHUNK) });
    send({ type: 'open', title, background: colors.border });
  }

  function onMessage(text) {
    const message = JSON.parse(text);
    setState(message);
    if (message.type === 'ready') sendFile().catch(fail);
  }

  if (state.type === 'failed') return <Unreadable />;
  return (
    <View style={styles.stage}>
      <PdfFrame ref={frame} title={title} onMessage={onMessage} onCrash={fail} />
      {state.type === 'page' ? (
        <ZoomBar label={t('files.pageOf', state)} onZoom={(factor) => send({ type: 'zoom', factor })} />
      ) : (
        <ScrollView
          style={styles.cover}
          contentContainerStyle={styles.padded}
          keyboardShouldPersistTaps="handled"
        >
          {state.type === 'password' ? (
            <PasswordForm wrong={state.wrong} onSubmit={(password) => send({ type: 'password', password })} />
          ) : (
            <Skeleton rows={3} />
          )}
        </ScrollView>
      )}
    </View>
  );
}
