import { useState } from 'react';
import { nameChange, newColleague } from '#common/schemas/accounts.js';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useUser } from '../../contexts/SessionContext';
import { useRefresh } from '../../hooks/useAction';
import { useColleagues } from '../../hooks/useOwners';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { addColleague, removeColleague } from '../../services/owners';
import { useConfirmedAction } from '../parts/useConfirmedAction';

const namedColleague = newColleague.extend(nameChange.shape);

function AddSheet({ onClose }) {
  const { t } = useText();
  const refresh = useRefresh();
  const form = useSchemaForm(namedColleague, { email: '', displayName: '' });
  return (
    <FormSheet
      title={t('owners.addColleague')}
      submitLabel={t('owners.add')}
      form={form}
      onSave={(values) => addColleague(values).then(() => refresh('colleagues'))}
      onClose={onClose}
    >
      <Field
        form={form}
        name="email"
        as={TextField}
        label={t('entry.email')}
        hint={t('owners.addColleagueHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Field
        form={form}
        name="displayName"
        as={TextField}
        label={t('owners.colleagueName')}
        hint={t('owners.colleagueNameHint')}
      />
    </FormSheet>
  );
}

export function ColleaguesScreen() {
  const { t } = useText();
  const user = useUser();
  const [adding, setAdding] = useState(false);
  const removal = useConfirmedAction(removeColleague, { refresh: ['colleagues'] });

  function removeButton({ id, displayName }) {
    const question = {
      title: t('owners.removeColleagueTitle', { name: displayName }),
      message: t('owners.removeColleagueHint'),
      confirmLabel: t('app.delete'),
      danger: true,
    };
    return (
      <IconButton
        icon="account-remove-outline"
        color="danger"
        label={t('owners.removeColleague', { name: displayName })}
        onPress={() => removal.ask(question, id)}
        testID="remove-colleague"
      />
    );
  }

  return (
    <Screen
      title={t('owners.colleagues')}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('owners.addColleague')}
          onPress={() => setAdding(true)}
          testID="add-colleague"
        />
      }
    >
      <Loaded query={useColleagues()}>
        {(colleagues) => (
          <Group>
            {colleagues.map((person) => (
              <ListRow
                key={person.id}
                icon="account-tie-outline"
                title={person.displayName}
                subtitle={person.email}
                trailing={person.id === user.id ? <Badge label={t('owners.you')} /> : removeButton(person)}
              />
            ))}
          </Group>
        )}
      </Loaded>
      {adding && <AddSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
