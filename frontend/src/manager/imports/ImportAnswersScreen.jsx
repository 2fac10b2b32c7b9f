import { IconButton } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useRememberedAnswers } from '../../hooks/useImports';
import { useText } from '../../hooks/useText';
import { forgetAnswer } from '../../services/imports';
import { useConfirmedAction } from '../parts/useConfirmedAction';
import { optionLabel } from './wording';

export function ImportAnswersScreen() {
  const { t } = useText();
  const forgetting = useConfirmedAction(forgetAnswer, { refresh: ['importAnswers'] });

  function renderAnswer({ key, code, subject, direction, answer, answerName }) {
    const title = t('imports.forgetTitle', { subject });
    const question = { title, message: t('imports.forgetHint'), confirmLabel: t('app.delete'), danger: true };
    return (
      <Group testID="remembered-answer">
        <ListRow
          title={`${subject} → ${answerName ?? optionLabel(t, answer, direction)}`}
          subtitle={t(`imports.kinds.${code}`)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={title}
              onPress={() => forgetting.ask(question, key)}
              testID="forget-answer"
            />
          }
        />
      </Group>
    );
  }

  return (
    <Screen title={t('imports.remembered')} scroll={false}>
      <List
        query={useRememberedAnswers()}
        keyExtractor={({ key }) => key}
        renderItem={renderAnswer}
        empty={{
          icon: 'book-check-outline',
          title: t('imports.noneRemembered'),
          hint: t('imports.noneRememberedHint'),
        }}
      />
    </Screen>
  );
}
