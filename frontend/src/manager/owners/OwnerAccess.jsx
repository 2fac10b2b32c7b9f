import { Button } from '../../components/Button';
import { Card, Facts, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { absoluteUrl } from '../../services/api';
import { inviteOwner, unlinkOwner } from '../../services/owners';

/** The code is shown in two groups, to be read out over the phone. */
export function InvitationCard({ invitation: { code, expiresAt } }) {
  const { t, instant } = useText();
  return (
    <Card>
      <Text bold color="secondary" align="center">
        {t('owners.code')}
      </Text>
      <Text
        selectable
        size="figure"
        bold
        color="brandText"
        align="center"
        testID="invitation-code"
      >{`${code.slice(0, 4)} ${code.slice(4)}`}</Text>
      <Text selectable size="small" color="secondary" align="center">
        {t('owners.codeHint', { address: absoluteUrl('/app/'), time: instant(expiresAt) })}
      </Text>
    </Card>
  );
}

/** Who can sign in as this owner, and how to change that. */
export function OwnerAccess({ owner }) {
  const { t } = useText();
  const confirm = useConfirm();
  const reissue = useAction(() => inviteOwner({ ownerId: owner.id }), {
    refresh: ['owners'],
    success: t('owners.reissued'),
  });
  const unlink = useAction(() => unlinkOwner(owner.id), {
    refresh: ['owners'],
    success: t('owners.unlinked'),
  });

  const asking = (name, action, danger) => async () => {
    if (
      await confirm({
        title: t(`owners.${name}`),
        message: t(`owners.${name}Hint`),
        confirmLabel: t(`owners.${name}`),
        danger,
      })
    )
      action.mutate();
  };

  return (
    <Section title={t('owners.access')}>
      <Card>
        <Facts items={[[t('entry.email'), owner.email ?? t('owners.notJoined')]]} />
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={t('owners.reissue')}
            busy={reissue.isPending}
            onPress={asking('reissue', reissue)}
            testID="reissue"
          />
          {owner.authId && (
            <Button
              grow
              variant="dangerOutline"
              label={t('owners.unlink')}
              busy={unlink.isPending}
              onPress={asking('unlink', unlink, true)}
              testID="unlink"
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}
