import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useUser } from '../../contexts/SessionContext';
import { useLayout } from '../../hooks/useLayout';
import { useOwnerName } from '../../hooks/useOwners';
import { useRequestCounts, useRequests } from '../../hooks/useRequests';
import { useSearch } from '../../hooks/useSearch';
import { useText } from '../../hooks/useText';
import { EVENT_LOOKS } from './looks';
import { RefusedDecisions } from './RefusedDecision';
import { RequestLine, RequestRow } from './RequestRow';
import { useStyles } from './requests.styles';
import { StatusFilter } from './StatusFilter';

function OwnerFilter({ ownerId, onClear }) {
  const { t } = useText();
  const name = useOwnerName(ownerId) ?? '';
  return (
    <Notice icon="filter-outline" message={t('requests.onlyOwner', { name })}>
      <Button variant="secondary" label={t('requests.allOwners')} onPress={onClear} testID="all-owners" />
    </Notice>
  );
}

/** The status is a route parameter, so that Home, which sends none, always opens on Pending. */
export function RequestsScreen({ route, navigation }) {
  const { t } = useText();
  const styles = useStyles();
  const { role } = useUser();
  const { ownerId, status = 'pending' } = route.params ?? {};
  const { q, field } = useSearch();
  const query = useRequests({ status, ownerId, q });
  const { data: counts } = useRequestCounts({ ownerId, q });

  const manager = role === 'manager';
  const wide = useLayout().desk && manager;
  const compose = {
    label: t('requests.new'),
    onPress: () => navigation.navigate('RequestComposer', { ownerId }),
  };
  const empty = q
    ? { icon: 'magnify', tone: 'grey', title: t('app.noMatches') }
    : {
        icon: status === 'pending' ? 'clipboard-check-outline' : EVENT_LOOKS[status].icon,
        title: t(`requests.empty.${status}`),
        hint: status === 'pending' && t(`requests.emptyHint.${role}`),
      };

  return (
    <Screen title={t('app.tabs.requests')} scroll={false} wide={wide}>
      <List
        query={query}
        empty={empty}
        renderItem={(request) =>
          wide ? <RequestLine request={request} /> : <RequestRow request={request} showOwner={manager} />
        }
        header={
          <>
            <RefusedDecisions />
            {manager && (
              <Row wrap>
                <SearchField label={t('requests.search')} {...field} style={styles.search} />
                <Button grow icon="plus" {...compose} testID="request-new" />
              </Row>
            )}
            {manager && ownerId && (
              <OwnerFilter ownerId={ownerId} onClear={() => navigation.setParams({ ownerId: undefined })} />
            )}
            <StatusFilter
              value={status}
              counts={counts}
              onChange={(chosen) => navigation.setParams({ status: chosen })}
            />
          </>
        }
      />
    </Screen>
  );
}
