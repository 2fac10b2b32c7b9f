import { isOverdue } from '#common/requests.js';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { useQueuedDecision } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import { EVENT_LOOKS, TYPE_LOOKS } from './looks';

export function OverdueBadge({ request }) {
  const { t } = useText();
  return (
    isOverdue(request, useToday()) && (
      <Badge status="overdue" icon="alert-outline" label={t('terms.overdue')} />
    )
  );
}

/** A request's status and type. Every place that shows a status shows this, so they cannot disagree. */
export function RequestBadges({ request }) {
  const { t } = useText();
  const queued = useQueuedDecision(request);
  const status = queued
    ? {
        status: 'queued',
        icon: 'cloud-upload-outline',
        label: t(`requests.queued.${queued.payload.decision}`),
      }
    : { ...EVENT_LOOKS[request.status], label: t(`terms.requestStatus.${request.status}`) };
  return (
    <Row wrap gap="xs">
      <Badge {...status} testID="request-status" />
      <OverdueBadge request={request} />
      <Badge {...TYPE_LOOKS[request.type]} label={t(`terms.requestType.${request.type}`)} />
    </Row>
  );
}
