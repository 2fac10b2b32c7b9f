import { Fragment } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useRequest } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';

/** The screen that `children(request)` gives, once there is a request. Until then, why there is none. */
export function WithRequest({ id, children }) {
  const { t } = useText();
  const query = useRequest(id);
  if (query.data && query.error?.status !== 404) return <Fragment key={id}>{children(query.data)}</Fragment>;
  return (
    <Screen title={t('requests.request')}>
      <Loaded query={query} />
    </Screen>
  );
}
