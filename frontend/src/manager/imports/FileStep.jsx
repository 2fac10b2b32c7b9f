import { useNavigation } from '@react-navigation/native';
import { MAX_IMPORT_ROWS, MAX_UPLOAD_BYTES, MB } from '#common/limits.js';
import { groupDigits } from '#common/yen.js';
import { Button } from '../../components/Button';
import { Card, Group, ListRow, Section } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ExportButtons } from '../../features/viewer/ExportButtons';
import { useText } from '../../hooks/useText';
import { TEMPLATE_PATH } from '../../services/imports';

const LIMITS = { megabytes: MAX_UPLOAD_BYTES.spreadsheet / MB, rows: groupDigits(MAX_IMPORT_ROWS) };

export function FileStep({ month, upload, onChoose }) {
  const { t, month: monthText } = useText();
  const navigation = useNavigation();
  return (
    <Screen title={t('imports.title')}>
      <Card>
        <Column>
          <IconTile name="file-table-outline" tone="green" size={56} />
          <Text heading size="heading">
            {t('imports.intro')}
          </Text>
          <Text color="secondary">{t('imports.introHint')}</Text>
          {upload.isError && (
            <Notice
              tone="red"
              title={upload.variables.name}
              message={upload.error.message}
              testID="import-refusal"
            />
          )}
          <Button
            icon="tray-arrow-up"
            label={t(upload.isPending ? 'imports.reading' : 'imports.choose')}
            busy={upload.isPending}
            onPress={onChoose}
            testID="import-choose"
          />
          <Text size="small" color="secondary">
            {t('imports.limits', LIMITS)}
          </Text>
        </Column>
      </Card>

      <Section title={t('imports.template')}>
        <Card>
          <Column>
            <Text color="secondary">{t('imports.templateHint', { month: monthText(month) })}</Text>
            <ExportButtons
              path={TEMPLATE_PATH}
              params={{ month }}
              name={`${t('imports.templateName', { month })}.xlsx`}
              testID="import-template"
            />
          </Column>
        </Card>
      </Section>

      <Group>
        <ListRow
          icon="book-check-outline"
          tone="blue"
          title={t('imports.remembered')}
          subtitle={t('imports.rememberedHint')}
          onPress={() => navigation.navigate('ImportAnswers')}
          testID="import-remembered"
        />
      </Group>
    </Screen>
  );
}
