import { Group, ListRow, Section } from '../../components/Card';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { folderPath } from './folders';

function describeChange(t, { before, after }) {
  const moved = before.propertyId !== after.propertyId || before.docType !== after.docType;
  return [
    before.title !== after.title && t('documents.renamed', { from: before.title, to: after.title }),
    moved && t('documents.moved', { from: folderPath(t, before), to: folderPath(t, after) }),
  ].filter(Boolean);
}

export function DocumentHistory({ history }) {
  const { t, instant } = useText();
  return (
    <Section title={t('documents.history')} testID="document-history">
      <Group>
        {history.map((change) => (
          <ListRow key={change.id} title={change.changerName} subtitle={instant(change.changedAt)}>
            {describeChange(t, change).map((line) => (
              <Text key={line} size="small">
                {line}
              </Text>
            ))}
          </ListRow>
        ))}
      </Group>
    </Section>
  );
}
