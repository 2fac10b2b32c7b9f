import { createContext, useContext } from 'react';
import { useController } from 'react-hook-form';
import { describeIssue } from '#common/schemas/fields.js';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { boxOf, useStyles } from './Field.styles';

/** What Enter does in the one-line Fields inside it, at a desk. On a phone that key only closes the keyboard. */
export const OnEnter = createContext(undefined);

/** Binds a control (`as`) to one name of a `useSchemaForm`. Every control takes `label`, `value`, `onChange` and `error`. */
export function Field({ form, name, as: Control, onChange, ...props }) {
  const { t } = useText();
  const { desk } = useLayout();
  const onEnter = useContext(OnEnter);
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  const message = error && (error.type === 'server' ? error.message : describeIssue(t, error.message));
  const change = (value) => {
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <Control
      value={field.value}
      onChange={change}
      error={message}
      inputRef={field.ref}
      onSubmitEditing={desk ? onEnter : undefined}
      testID={`field-${name}`}
      {...props}
    />
  );
}

/** A control's label, hint and error. `bare` leaves the label to screen readers. */
export function FieldFrame({ label, optional, bare, hint, error, style, children }) {
  const { t } = useText();
  return (
    <Column gap="xs" style={style}>
      {!bare && (
        <Text size="small" bold color="secondary">
          {optional ? t('app.optional', { label }) : label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Row gap="xs" role="alert">
          <Icon name="alert-circle-outline" color="danger" size={18} />
          <Text size="small" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      )}
      {Boolean(hint) && (
        <Text size="small" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The face of a control that opens a picker. */
export function PickerFace({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  error,
  focused,
  textStyle,
  ...props
}) {
  const styles = useStyles();
  const { t } = useText();
  const shown = text ?? placeholder ?? t('app.choose');
  return (
    <Touchable aria-label={`${label}: ${shown}`} style={boxOf(styles, { focused, error })} {...props}>
      <Text color={text ? 'text' : 'muted'} style={[styles.value, textStyle]}>
        {shown}
      </Text>
      {icon && <Icon name={icon} />}
    </Touchable>
  );
}
