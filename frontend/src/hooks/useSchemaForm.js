import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form checked by one of the schemas that the server uses. `form.submit(save)` makes a button's
 * handler: it runs once however often it is tapped, and puts what the server refuses beside its field, or in `form.failure`.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const running = useRef(false);

  function showFailure({ message, fields = {} }) {
    const own = Object.entries(fields).filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, text] of own) form.setError(name, { type: 'server', message: text });
    if (own.length === 0)
      form.setError('root', { type: 'server', message: Object.values(fields)[0] ?? message });
  }

  const submit = (save) => async () => {
    if (running.current) return;
    running.current = true;
    await form.handleSubmit(save)().catch(showFailure);
    running.current = false;
  };

  const { errors, isSubmitting, isDirty } = form.formState;
  return { ...form, submit, busy: isSubmitting, dirty: isDirty, failure: errors.root?.message };
}
