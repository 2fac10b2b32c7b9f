import { Children } from 'react';
import { Column, Row } from '../../components/Layout';
import { useLayout } from '../../hooks/useLayout';

const FIELD_WIDTH = 240;
export const PANEL_WIDTH = 310;

/** Equal columns while each can be `width` wide at the text's size. With less room they stack. */
export function SideBySide({ width = FIELD_WIDTH, children }) {
  const share = { flexGrow: 1, flexShrink: 1, flexBasis: width * useLayout().scale, minWidth: 0 };
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.toArray(children).map((child) => (
        <Column key={child.key} style={share}>
          {child}
        </Column>
      ))}
    </Row>
  );
}
