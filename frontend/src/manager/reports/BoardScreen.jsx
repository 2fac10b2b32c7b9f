import { useState } from 'react';
import { BOARD_STATUSES } from '#common/enums.js';
import { groupDigits } from '#common/yen.js';
import { Button } from '../../components/Button';
import { MonthField } from '../../components/fields/MonthField';
import { Segmented } from '../../components/fields/Segmented';
import { SearchField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useView } from '../../features/reports/useView';
import { useBoard } from '../../hooks/useBoard';
import { useLayout } from '../../hooks/useLayout';
import { useSearch } from '../../hooks/useSearch';
import { useText } from '../../hooks/useText';
import { closingMonth } from '../parts/closingMonth';
import { toolbar } from '../parts/toolbar';
import { useSpace } from '../parts/useSpace';
import { BoardTable } from './BoardTable';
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

export function BoardScreen({ navigation, route }) {
  const { t } = useText();
  const { cramped } = useLayout();
  const { tight } = useSpace();
  const [view, changeView] = useView({ navigation, route });
  const month = closingMonth(view.month);
  const { q, field } = useSearch();
  const [status, setStatus] = useState(ALL);
  const [choosing, setChoosing] = useState(false);
  const query = useBoard({ month, q, status: status === ALL ? undefined : status });
  const selection = useDraftSelection({ month, q });
  const edit = (place) => navigation.navigate('ReportEditor', place);

  // An old search would hide what the import is about to bring.
  function openImport() {
    field.onChange('');
    setStatus(ALL);
    navigation.navigate('Import', { month });
  }

  const draftsShown = selection.drafts.length > 0 && [ALL, 'draft'].includes(status);
  const publishBar = draftsShown && <PublishBar {...{ month, selection }} />;
  const filters = (
    <Row wrap>
      <MonthField
        bare
        label={t('board.month')}
        value={month}
        onChange={(chosen) => changeView({ month: chosen })}
        style={toolbar.choice}
      />
      <SearchField label={t('board.search')} {...field} style={toolbar.search} />
    </Row>
  );

  const header = (
    <>
      {tight && filters}
      <Row wrap>
        <Segmented
          bare
          label={t('board.filter')}
          options={statusOptions(t, query.data?.counts)}
          value={status}
          onChange={setStatus}
          style={toolbar.filter}
          testID="status"
        />
        <Row wrap style={toolbar.buttons}>
          <Button
            grow
            variant="secondary"
            icon="file-import-outline"
            label={t('board.import')}
            onPress={openImport}
            testID="open-import"
          />
          <Button
            grow
            variant="secondary"
            icon="pencil-plus-outline"
            label={t('board.enter')}
            onPress={() => setChoosing(true)}
            testID="new-report"
          />
        </Row>
      </Row>
      {cramped && publishBar}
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
      toolbar={!tight && filters}
      footer={!cramped && publishBar}
    >
      <BoardTable
        {...{ query, header, selection }}
        items={query.data?.items ?? []}
        searched={q || status !== ALL}
        empty={noProperties}
        onOpen={(propertyId) => edit({ propertyId, month })}
      />
      {choosing && <PlaceSheet initial={{ month }} onChoose={edit} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
