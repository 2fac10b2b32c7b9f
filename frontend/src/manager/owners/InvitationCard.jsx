import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useUser } from '../../contexts/SessionContext';
import { showError, showSuccess } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { absoluteUrl } from '../../services/api';
import { SHARES_BY_COPYING, shareText } from '../../services/device/shareText';

/** The code is shown in two groups, to be read out over the phone, or handed on in a ready letter. */
export function InvitationCard({ owner: { displayName, invitation } }) {
  const { t, instant } = useText();
  const terms = {
    name: displayName,
    company: useUser().companyName,
    address: absoluteUrl('/app/'),
    code: `${invitation.code.slice(0, 4)} ${invitation.code.slice(4)}`,
    time: instant(invitation.expiresAt),
  };
  const share = () =>
    shareText(t('owners.letter', terms)).then(
      () => SHARES_BY_COPYING && showSuccess(t('owners.copied')),
      () => showError({ message: t('owners.shareFailed') }),
    );
  return (
    <Card>
      <Text bold color="secondary" align="center">
        {t('owners.code')}
      </Text>
      <Text selectable size="figure" bold color="brandText" align="center" testID="invitation-code">
        {terms.code}
      </Text>
      <Text selectable size="small" color="secondary" align="center">
        {t('owners.codeHint', terms)}
      </Text>
      <Button
        variant="secondary"
        icon={SHARES_BY_COPYING ? 'content-copy' : 'share-variant-outline'}
        label={t(SHARES_BY_COPYING ? 'owners.copyLetter' : 'owners.shareLetter')}
        onPress={share}
        testID="share-invitation"
      />
    </Card>
  );
}
