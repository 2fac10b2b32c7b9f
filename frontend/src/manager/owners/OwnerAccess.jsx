import { Button } from '../../components/Button';
import { Card, Facts, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { inviteOwner, unlinkOwner } from '../../services/owners';
import { useConfirmedAction } from '../parts/useConfirmedAction';

function AccessButton({ name, owner, work, danger }) {
  const { t } = useText();
  const { ask, busy } = useConfirmedAction(work, { refresh: ['owners'], success: t(`owners.${name}Done`) });
  const question = {
    title: t(`owners.${name}Title`),
    message: t(`owners.${name}Hint`),
    facts: [[t('owners.owner'), owner.displayName]],
    confirmLabel: t(`owners.${name}`),
    danger,
  };
  return (
    <Button
      grow
      variant={danger ? 'dangerOutline' : 'secondary'}
      label={t(`owners.${name}`)}
      busy={busy}
      onPress={() => ask(question)}
      testID={name}
    />
  );
}

/** Who can sign in as this owner, and how to change that. */
export function OwnerAccess({ owner }) {
  const { t } = useText();
  return (
    <Section title={t('owners.access')}>
      <Card>
        {owner.authId ? (
          <Facts items={[[t('entry.email'), owner.email]]} />
        ) : (
          <Text color="secondary">{t(owner.invitation ? 'owners.codeUnused' : 'owners.noCode')}</Text>
        )}
        <Row wrap>
          <AccessButton name="reissue" owner={owner} work={() => inviteOwner({ ownerId: owner.id })} />
          {owner.authId && (
            <AccessButton danger name="unlink" owner={owner} work={() => unlinkOwner(owner.id)} />
          )}
        </Row>
      </Card>
    </Section>
  );
}
