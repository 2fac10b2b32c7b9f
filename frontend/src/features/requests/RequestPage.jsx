import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { RequestFigures } from './RequestFigures';
import { RequestHistory } from './RequestHistory';
import { RequestNotices } from './RequestNotices';
import { RequestSummary } from './RequestSummary';

/** The detail that both roles see. `footer` is pinned, unless large text would leave no room to read. */
export function RequestPage({ request, footer, children }) {
  const { t } = useText();
  const { cramped } = useLayout();
  return (
    <Screen title={t('requests.request')} footer={!cramped && footer}>
      <RequestNotices request={request} />
      <RequestSummary request={request} />
      <RequestFigures request={request} />
      {children}
      {cramped && footer}
      <RequestHistory request={request} />
    </Screen>
  );
}
