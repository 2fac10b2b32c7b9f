import { SelectField } from '../../components/fields/SelectField';
import { Loaded } from '../../components/States';
import { useLedger, useLedgerIndex } from '../../hooks/useLedger';
import { useText } from '../../hooks/useText';
import { LedgerScreen } from './LedgerScreen';
import { resolveScope, scopeName } from './scope';
import { ScopeFields } from './ScopeFields';
import { useView } from './useView';
import { YearReport } from './YearReport';

/** Newest first. */
function yearsBetween(first, last) {
  const [from, to] = [first, last].map((month) => parseInt(month));
  return Array.from({ length: to - from + 1 }, (_, index) => String(to - index));
}

function Year({ index, year, ...report }) {
  return (
    <Loaded query={useLedger(index, `${year}-01`, `${year}-12`)}>
      {(ledger) => <YearReport ledger={ledger} ownerId={index.ownerId} year={year} {...report} />}
    </Loaded>
  );
}

export function YearlyReportScreen({ navigation, route }) {
  const { t } = useText();
  const [view, change] = useView({ navigation, route });
  const index = useLedgerIndex(view.ownerId);
  const { properties = [], first, last } = index.query.data ?? {};
  const scope = resolveScope(properties, view);
  const years = last ? yearsBetween(first, last) : [];
  const year = years.includes(view.year) ? view.year : years[0];
  const { propertyId, roomId } = scope;
  const onMonth = (month) =>
    navigation.push('OwnerReports', { ownerId: index.ownerId, propertyId, roomId, month });

  return (
    <LedgerScreen
      index={index}
      title={t('reports.yearly')}
      subtitle={last && `${t('app.year', { year })} / ${scopeName(t, scope)}`}
    >
      {() => (
        <>
          <ScopeFields properties={properties} scope={scope} onChange={change}>
            <SelectField
              bare
              label={t('reports.year')}
              options={years.map((value) => ({ value, label: t('app.year', { year: value }) }))}
              value={year}
              onChange={(chosen) => change({ year: chosen })}
              testID="yearly-year"
            />
          </ScopeFields>
          <Year {...{ index, scope, year, onMonth }} />
        </>
      )}
    </LedgerScreen>
  );
}
