import { useEffect } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/**
 * A form over a record that a colleague may change meanwhile. Untouched fields follow the record, and `changed` names
 * the others, which are all that a save may send.
 */
export function useRecordForm(schema, values) {
  const form = useSchemaForm(schema, values);
  const { reset, formState } = form;
  const record = JSON.stringify(values);
  useEffect(() => {
    reset(JSON.parse(record), { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true });
  }, [record, reset]);
  return { ...form, changed: Object.keys(formState.dirtyFields) };
}
