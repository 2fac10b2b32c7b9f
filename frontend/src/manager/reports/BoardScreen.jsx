import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { shiftMonth, tokyoMonth } from '#common/calendar.js';
import { BOARD_STATUSES } from '#common/enums.js';
import { month as monthRule } from '#common/schemas/fields.js';
import { groupDigits } from '#common/yen.js';
import { Button } from '../../components/Button';
import { MonthField } from '../../components/fields/MonthField';
import { Segmented } from '../../components/fields/Segmented';
import { SearchField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useBoard } from '../../hooks/useBoard';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Board.styles';
import { BoardHeadings, BoardRow } from './BoardRow';
import { PlaceSheet } from './PlaceSheet';
import { PublishBar, useDraftSelection } from './PublishBar';

const ALL = 'all';

function statusOptions(t, counts) {
  const all = counts && { ...counts, [ALL]: Object.values(counts).reduce((sum, count) => sum + count) };
  return [ALL, ...BOARD_STATUSES].map((value) => ({
    value,
    label: [t(`board.status.${value}`), all && groupDigits(all[value])].filter(Boolean).join(' '),
  }));
}

/** Opens on last month, which is the one that an office is closing. */
export function BoardScreen({ navigation, route }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk, cramped } = useLayout();
  const month = monthRule.catch(shiftMonth(tokyoMonth(), -1)).parse(route.params?.month);
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search, 250);
  const [status, setStatus] = useState(ALL);
  const [choosing, setChoosing] = useState(false);
  const query = useBoard({ month, q, status: status === ALL ? undefined : status });
  const selection = useDraftSelection({ month, q });
  const edit = (place) => navigation.navigate('ReportEditor', place);

  const filters = (
    <Row wrap>
      <MonthField
        bare
        label={t('board.month')}
        value={month}
        onChange={(chosen) => navigation.setParams({ month: chosen })}
        style={styles.month}
      />
      <SearchField label={t('board.search')} value={search} onChange={setSearch} style={styles.search} />
    </Row>
  );

  const header = (
    <>
      {cramped && filters}
      <Row wrap>
        <Segmented
          bare
          label={t('board.filter')}
          options={statusOptions(t, query.data?.counts)}
          value={status}
          onChange={setStatus}
          style={styles.statuses}
          testID="status"
        />
        <Button
          grow={!desk}
          variant="secondary"
          icon="file-import-outline"
          label={t('board.import')}
          onPress={() => navigation.navigate('Import', { month })}
          testID="open-import"
        />
        <Button
          grow={!desk}
          variant="secondary"
          icon="pencil-plus-outline"
          label={t('board.enter')}
          onPress={() => setChoosing(true)}
          testID="new-report"
        />
      </Row>
      {desk && query.data?.items.length > 0 && <BoardHeadings />}
    </>
  );

  const noProperties = {
    icon: 'office-building-outline',
    title: t('board.noProperties'),
    hint: t('board.noPropertiesHint'),
    action: { label: t('board.openOwners'), onPress: () => navigation.navigate('Owners') },
  };

  return (
    <Screen
      wide
      title={t('board.title')}
      scroll={false}
      toolbar={!cramped && filters}
      footer={selection.drafts.length > 0 && <PublishBar month={month} selection={selection} />}
    >
      <List
        {...{ query, header }}
        items={query.data?.items ?? []}
        extraData={selection}
        empty={q || status !== ALL ? { icon: 'magnify', title: t('app.noMatches') } : noProperties}
        renderItem={(item) => (
          <BoardRow item={item} selection={selection} onPress={() => edit({ propertyId: item.id, month })} />
        )}
      />
      {choosing && <PlaceSheet initial={{ month }} onChoose={edit} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
