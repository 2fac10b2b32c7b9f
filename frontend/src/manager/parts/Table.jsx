import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Table.styles';
import { useSpace } from './useSpace';

export const NameAndCode = ({ name, code }) => (
  <Text bold>
    {name}
    {Boolean(code) && <Text size="small" color="secondary">{`  ${code}`}</Text>}
  </Text>
);

function Cells({ columns, render }) {
  const { scale } = useLayout();
  return columns.map((column) => (
    <View key={column.title} style={column.width ? { width: column.width * scale } : { flex: column.share }}>
      {render(column)}
    </View>
  ));
}

const heading = ({ title, align }) => (
  <Text size="small" bold color="secondary" align={align}>
    {title}
  </Text>
);

function cell({ text, render, align, main }, item) {
  if (render) return render(item);
  return (
    <Text bold={main} color={main ? 'text' : 'secondary'} align={align}>
      {text(item)}
    </Text>
  );
}

/**
 * A List that is a table at a desk, and `renderCard`s elsewhere. A column is `{title, align?, main?, minor?}` with a fixed
 * `width` or a `share` of the rest, and `text(item)` or `render(item)`. `opener(item)` gives a row's `{onPress, testID}`.
 * A `minor` one shows only in a roomy window. While `searched`, an empty list says that nothing matches.
 */
export function Table({ columns, opener, renderTick, renderCard, rowTestID, searched, ...list }) {
  const styles = useStyles();
  const { t } = useText();
  const empty = searched ? { icon: 'magnify', tone: 'grey', title: t('app.noMatches') } : list.empty;
  const { desk } = useLayout();
  const { roomy } = useSpace();
  const [headerHeight, setHeaderHeight] = useState(0);
  if (!desk) return <List {...list} empty={empty} renderItem={renderCard} />;

  const items = list.items ?? list.query.data;
  const shown = columns.filter(({ minor }) => !minor || roomy);
  const cells = [styles.cells, renderTick && styles.afterTick];
  const headings = (
    <View style={[styles.row, styles.first]} testID="table-headings">
      {renderTick && <View style={styles.tick} />}
      <View style={cells}>
        <Cells columns={shown} render={heading} />
        <View style={styles.chevron} />
      </View>
    </View>
  );
  const renderRow = (item, index) => (
    <View style={[styles.row, index === items.length - 1 && styles.last]} testID={rowTestID}>
      {renderTick && <View style={styles.tick}>{renderTick(item)}</View>}
      <Touchable style={cells} {...opener(item)}>
        <Cells columns={shown} render={(column) => cell(column, item)} />
        <Icon name="chevron-right" color="muted" />
      </Touchable>
    </View>
  );
  const top = (
    <>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {list.header && <Column style={styles.header}>{list.header}</Column>}
      </View>
      {items?.length > 0 && headings}
    </>
  );
  // The header scrolls away and the headings stay. FlashList's own sticky rows ignore padding and the scroll bar.
  const sticky = Platform.select({ web: { position: 'sticky', top: -headerHeight, zIndex: 1 } });
  return (
    <List
      {...list}
      empty={empty}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      ListHeaderComponent={top}
      ListHeaderComponentStyle={sticky}
    />
  );
}
