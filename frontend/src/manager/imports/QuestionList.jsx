import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/fields/Toggle';
import { Column, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { AnswerField } from './AnswerField';
import { useStyles } from './Import.styles';
import { isUsable } from './useAnswers';
import { placeLabel } from './wording';

const PLACES_AT_FIRST = 5;

function Places({ question: { places, count }, settled, testID }) {
  const { t } = useText();
  const [all, setAll] = useState(false);
  const shown = all ? places : places.slice(0, PLACES_AT_FIRST);
  const more = t('imports.moreRows', { count: count - shown.length });
  return (
    <Row wrap gap="xs">
      {shown.map((place, index) => (
        <Badge
          key={index}
          label={placeLabel(t, place)}
          tone={settled ? 'green' : 'amber'}
          icon={settled && index === 0 ? 'check' : undefined}
        />
      ))}
      {places.length > shown.length ? (
        <Button
          variant="plain"
          icon="chevron-down"
          label={more}
          onPress={() => setAll(true)}
          testID={`${testID}-rows`}
        />
      ) : (
        count > shown.length && (
          <Text size="small" color="secondary">
            {more}
          </Text>
        )
      )}
    </Row>
  );
}

function QuestionCard({ question, answers, month }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  const { key, places, message, answer, lasting } = question;
  const value = answers.valueOf(question);
  const settled = Boolean(value) && isUsable(question, value);
  const testID = `answer-${places[0].row}-${question.code}`;
  const Box = desk ? Row : Column;
  return (
    <Card testID="import-question">
      <Box gap="md">
        <Column gap="sm" grow={desk}>
          <Places key={key} {...{ question, settled, testID }} />
          <Text>{message}</Text>
        </Column>
        <Column key={key} gap="xs" style={desk && styles.answer}>
          <AnswerField
            {...{ question, value, month, testID }}
            onChange={(next) => answers.set(question, next)}
          />
          {lasting && answer !== undefined && value !== null && (
            <Button
              variant="plain"
              label={t('imports.forget')}
              onPress={() => answers.set(question, null)}
              testID={`${testID}-forget`}
            />
          )}
        </Column>
      </Box>
    </Card>
  );
}

/** The questions that are still `open`, or those whose answers this preview used. */
export function QuestionList({ preview, open, answers, month, tabs }) {
  const { t } = useText();
  const questions = open ? preview.questions : preview.answered;
  const unlisted = open && preview.problemCount > questions.reduce((sum, { count }) => sum + count, 0);
  return (
    <List
      query={{ data: questions }}
      keyExtractor={({ key }) => key}
      extraData={answers}
      renderItem={(question) => <QuestionCard {...{ question, answers, month }} />}
      header={
        <>
          {tabs}
          <Notice
            tone={open ? 'amber' : 'blue'}
            message={t(open ? 'imports.problemsHint' : 'imports.answeredHint')}
          />
          {unlisted && <Notice message={t('imports.moreProblems')} />}
          {questions.some(({ lasting }) => lasting) && (
            <Checkbox
              label={t('imports.remember')}
              value={answers.remember}
              onChange={answers.setRemember}
              testID="import-remember"
            />
          )}
        </>
      }
    />
  );
}
