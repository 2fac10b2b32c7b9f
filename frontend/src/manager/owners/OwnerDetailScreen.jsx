import { useState } from 'react';
import { Button } from '../../components/Button';
import { Group, ListRow, Section } from '../../components/Card';
import { NameSheet } from '../../components/NameSheet';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { PropertyCard } from '../../features/properties/PropertyCard';
import { useRefresh } from '../../hooks/useAction';
import { useOwner } from '../../hooks/useOwners';
import { useProperties } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { useThreadOf } from '../../hooks/useThreads';
import { renameOwner } from '../../services/owners';
import { InvitationCard, OwnerAccess } from './OwnerAccess';

function Shortcuts({ ownerId, navigation }) {
  const { t } = useText();
  const { data: thread } = useThreadOf(ownerId);
  const open = (name) => () => navigation.navigate(name, { ownerId });
  return (
    <Group>
      <ListRow
        icon="forum-outline"
        tone="blue"
        title={t('app.tabs.chat')}
        onPress={() => thread && navigation.navigate('Thread', { threadId: thread.id })}
        disabled={!thread}
        testID="owner-chat"
      />
      <ListRow
        icon="clipboard-plus-outline"
        tone="amber"
        title={t('owners.sendRequest')}
        onPress={open('RequestComposer')}
        testID="owner-request"
      />
      <ListRow
        icon="chart-bar"
        title={t('owners.reports')}
        onPress={open('OwnerReports')}
        testID="owner-reports"
      />
      <ListRow
        icon="folder-outline"
        tone="purple"
        title={t('app.tabs.documents')}
        onPress={open('OwnerDocuments')}
        testID="owner-documents"
      />
    </Group>
  );
}

export function OwnerDetailScreen({ route, navigation }) {
  const { t } = useText();
  const { ownerId } = route.params;
  const query = useOwner(ownerId);
  const properties = useProperties({ ownerId });
  const refresh = useRefresh();
  const [renaming, setRenaming] = useState(false);
  const rename = (values) => renameOwner(ownerId, values).then(() => refresh('owners'));

  return (
    <Screen
      title={query.data?.displayName ?? t('owners.owner')}
      actions={[
        query.data && {
          icon: 'pencil-outline',
          label: t('settings.changeName'),
          onPress: () => setRenaming(true),
          testID: 'rename',
        },
      ]}
    >
      <Loaded query={query}>
        {(owner) => (
          <>
            {owner.invitation && <InvitationCard invitation={owner.invitation} />}
            <Shortcuts {...{ ownerId, navigation }} />
            <Section title={t('properties.title')}>
              <Loaded query={properties} rows={1}>
                {(items) => items.map((property) => <PropertyCard key={property.id} property={property} />)}
              </Loaded>
              <Button
                icon="plus"
                label={t('properties.addProperty')}
                onPress={() => navigation.navigate('PropertyForm', { ownerId })}
                testID="add-property"
              />
            </Section>
            <OwnerAccess owner={owner} />
            {renaming && <NameSheet person={owner} onSave={rename} onClose={() => setRenaming(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
