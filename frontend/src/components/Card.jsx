import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { usePhrases } from '../hooks/usePhrases';
import { useStyles } from './Card.styles';
import { Icon, IconTile } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...props }) {
  const styles = useStyles();
  const Box = onPress ? Touchable : View;
  return <Box onPress={onPress} style={[styles.card, styles.padded, style]} {...props} />;
}

/** Rows in one card, with a rule between them. */
export function Group({ children, ...props }) {
  return (
    <View style={useStyles().card} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A row for a Group: icon tile, title over subtitle and `children`, `trailing`, and a chevron if it opens something. */
export function ListRow({ icon, tone, title, subtitle, trailing, onPress, children, ...props }) {
  const styles = useStyles();
  const { cramped } = useLayout();
  const phrases = usePhrases();
  const Box = onPress ? Touchable : View;
  return (
    <Box onPress={onPress} style={styles.row} {...props}>
      {icon && !cramped && <IconTile name={icon} tone={tone} size={40} />}
      <Column grow gap="xs">
        <Text bold style={phrases}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text size="small" color="secondary" style={phrases}>
            {subtitle}
          </Text>
        )}
        {children}
        {cramped && trailing && <Row wrap>{trailing}</Row>}
      </Column>
      {!cramped && trailing}
      {onPress && <Icon name="chevron-right" color="muted" />}
    </Box>
  );
}

export function Section({ title, action, children, ...props }) {
  return (
    <Column gap="sm" {...props}>
      <Row spread wrap>
        <Text heading size="heading" style={useStyles().shrink}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** Labels and values, from `[[label, value]]`. A value may be text or an element; an entry without one is left out. */
export function Facts({ items }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {items
        .filter((item) => item && (item[1] || item[1] === 0))
        .map(([label, value]) => (
          <Row key={label} spread wrap gap="xs" style={styles.fact}>
            <Text color="secondary" style={styles.shrink}>
              {label}
            </Text>
            <View style={styles.value}>{typeof value === 'object' ? value : <Text bold>{value}</Text>}</View>
          </Row>
        ))}
    </Column>
  );
}
