import { useTheme } from '../contexts/PreferencesContext';
import { useLayout } from '../hooks/useLayout';
import { radius, space } from '../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = { red: 'alert-circle-outline', amber: 'alert-outline', green: 'check-circle-outline' };

/** A lasting message in the page. With no title, message or children it shows nothing. */
export function Notice({
  tone = 'blue',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  message,
  children,
  style,
  ...props
}) {
  const backgroundColor = useTheme().tones[tone].fill;
  const { cramped } = useLayout();
  if (!title && !message && !children) return null;
  return (
    <Row
      align="flex-start"
      role={tone === 'red' ? 'alert' : undefined}
      style={[{ backgroundColor, borderRadius: radius.md, padding: space.md }, style]}
      {...props}
    >
      {!cramped && <Icon name={icon} tone={tone} size={22} />}
      <Column grow gap="xs">
        {Boolean(title) && (
          <Text bold tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text size={title ? 'small' : 'body'} tone={tone}>
            {message}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}
