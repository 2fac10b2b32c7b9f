import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useQueuedDecision, useUnsentDecisions } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';
import { RefusedDecision } from './RefusedDecision';

/** What to know before reading a request: a refused answer, the comment given, and the requests before and after it. */
export function RequestNotices({ request }) {
  const navigation = useNavigation();
  const { t } = useText();
  const refused = useUnsentDecisions().refused.filter(({ payload }) => payload.requestId === request.id);
  const queued = useQueuedDecision(request);
  const comment =
    queued?.payload.comment ?? request.history.find(({ event }) => event === request.status)?.note;

  const link = (name, requestId) =>
    requestId && (
      <Notice icon="refresh" message={t(`requests.${name}.message`)}>
        <Button
          variant="secondary"
          label={t(`requests.${name}.open`)}
          onPress={() => navigation.push('RequestDetail', { requestId })}
          testID={`request-${name}`}
        />
      </Notice>
    );

  return (
    <>
      {refused.map((item) => (
        <RefusedDecision key={item.id} item={item} />
      ))}
      {Boolean(comment) && (
        <Notice
          tone="grey"
          icon="comment-text-outline"
          title={t(request.status === 'withdrawn' ? 'requests.withdrawalNote' : 'requests.comment')}
          testID="request-comment"
        >
          <Text selectable>{comment}</Text>
        </Notice>
      )}
      {link('later', request.replacedById)}
      {link('earlier', request.replacesId)}
    </>
  );
}
