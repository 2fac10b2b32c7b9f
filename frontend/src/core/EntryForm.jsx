import { Button } from '../components/Button';
import { Field } from '../components/fields/Field';
import { TextField } from '../components/fields/TextField';
import { Notice } from '../components/Notice';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useStyles } from './EntryPage.styles';

/** One field and its button, which is all that any step before the tabs asks for. `code` sets the letters large and apart. */
export function EntryForm({ schema, values, onSubmit, button, code, ...field }) {
  const styles = useStyles();
  const form = useSchemaForm(schema, values);
  const submit = form.submit(onSubmit);
  return (
    <>
      <Field
        form={form}
        as={TextField}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        inputStyle={code && styles.code}
        onSubmitEditing={submit}
        {...field}
      />
      <Notice tone="red" message={form.failure} />
      <Button {...button} busy={form.busy} onPress={submit} />
    </>
  );
}
