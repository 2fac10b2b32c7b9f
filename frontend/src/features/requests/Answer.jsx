import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';

export function DecisionButtons({ decide }) {
  const { t } = useText();
  return (
    <Row wrap gap="md">
      <Button
        grow
        variant="dangerOutline"
        icon="close"
        label={t('requests.decide.rejected')}
        onPress={() => decide('rejected')}
        testID="request-reject"
      />
      <Button
        grow
        icon="check"
        label={t('requests.decide.approved')}
        onPress={() => decide('approved')}
        testID="request-approve"
      />
    </Row>
  );
}

/** Opens the chat with the request quoted. It decides nothing. */
export function AskButton({ request: { id, threadId }, label }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="chat-question-outline"
      label={label}
      onPress={() => navigation.navigate('Thread', { threadId, quoteRequestId: id })}
      testID="request-ask"
    />
  );
}

/** A way out for an owner who is not ready to decide, then the comment. Under the comment, its button would seem to send it. */
export function Answer({ request, field }) {
  const { t } = useText();
  return (
    <>
      <Column gap="sm">
        <Text size="small" color="secondary">
          {t('requests.askHint')}
        </Text>
        <AskButton request={request} label={t('requests.ask')} />
      </Column>
      <Section title={t('requests.yourAnswer')}>
        <Card>
          {/* Focus brings only the box's first line into view, and the error below can be behind the buttons. */}
          <TextField
            multiline
            label={t('requests.commentLabel')}
            {...field}
            placeholder={field.error ?? undefined}
            testID="decision-comment"
          />
        </Card>
      </Section>
    </>
  );
}
