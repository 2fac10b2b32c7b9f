import { useCallback } from 'react';
import { month as monthRule } from '#common/schemas/fields.js';
import { MonthField } from '../../components/fields/MonthField';
import { Loaded } from '../../components/States';
import { useLedgerIndex, useMonthLedger } from '../../hooks/useLedger';
import { useText } from '../../hooks/useText';
import { LedgerScreen } from './LedgerScreen';
import { MonthReport } from './MonthReport';
import { resolveScope, scopeName } from './scope';
import { ScopeFields } from './ScopeFields';
import { useView } from './useView';

function Month({ index, month, ...report }) {
  return (
    <Loaded query={useMonthLedger(index, month)}>
      {(ledger) => <MonthReport ledger={ledger} month={month} {...report} />}
    </Loaded>
  );
}

/** The owner's tab, and the same view on the stack for either role. Until a month is chosen it follows the latest. */
export function ReportsScreen({ navigation, route }) {
  const { t, month: monthName } = useText();
  const [view, change] = useView({ navigation, route });
  const index = useLedgerIndex(view.ownerId);
  const { properties = [], last } = index.query.data ?? {};
  const scope = resolveScope(properties, view);
  const month = monthRule.safeParse(view.month).data ?? last;
  const { propertyId, roomId } = scope;
  const { ownerId } = index;

  const onYearly = useCallback(
    () => navigation.push('YearlyReport', { ownerId, propertyId, roomId, year: month.slice(0, 4) }),
    [navigation, ownerId, propertyId, roomId, month],
  );

  return (
    <LedgerScreen
      key={view.page}
      index={index}
      title={t('reports.title')}
      subtitle={last && `${monthName(month)} / ${scopeName(t, scope)}`}
      actions={[last && { icon: 'calendar-text-outline', label: t('reports.yearly'), onPress: onYearly }]}
    >
      {() => (
        <>
          <ScopeFields properties={properties} scope={scope} onChange={change}>
            <MonthField
              bare
              label={t('reports.month')}
              value={month}
              onChange={(chosen) => change({ month: chosen })}
            />
          </ScopeFields>
          <Month latest={last} onChange={change} {...{ index, propertyId, roomId, month, onYearly }} />
        </>
      )}
    </LedgerScreen>
  );
}
