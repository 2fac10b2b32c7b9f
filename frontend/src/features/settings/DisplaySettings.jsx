import { Card, Section } from '../../components/Card';
import { Segmented } from '../../components/fields/Segmented';
import { Column } from '../../components/Layout';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useText } from '../../hooks/useText';

/** Each preference's values, with the key of each one's label. */
const CHOICES = {
  textScale: [
    [1, 'settings.normal'],
    [1.25, 'settings.large'],
    [1.5, 'settings.larger'],
    [2, 'settings.largest'],
  ],
  language: [
    ['system', 'settings.automatic'],
    ['ja', 'app.languages.ja'],
    ['en', 'app.languages.en'],
  ],
  appearance: [
    ['system', 'settings.automatic'],
    ['light', 'settings.light'],
    ['dark', 'settings.dark'],
  ],
};

export function DisplaySettings() {
  const { t } = useText();
  const { preferences, changePreferences } = usePreferences();
  return (
    <Section title={t('settings.display')}>
      <Card>
        <Column gap="lg">
          {Object.entries(CHOICES).map(([name, choices]) => (
            <Segmented
              key={name}
              label={t(`settings.${name}`)}
              options={choices.map(([value, key]) => ({ value, label: t(key) }))}
              value={preferences[name]}
              onChange={(value) => changePreferences({ [name]: value })}
              testID={name}
            />
          ))}
        </Column>
      </Card>
    </Section>
  );
}
