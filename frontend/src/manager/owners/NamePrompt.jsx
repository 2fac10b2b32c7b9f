import { useState } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { NameSheet } from '../../components/NameSheet';
import { Notice } from '../../components/Notice';
import { useSession } from '../../contexts/SessionContext';
import { useText } from '../../hooks/useText';
import { changeMe } from '../../services/accounts';

/** A company's first manager goes by the company's name until they give their own. */
export const isUnnamed = ({ displayName, companyName }) => displayName === companyName;

export function NamePrompt() {
  const { t } = useText();
  const { user, setUser } = useSession();
  const [naming, setNaming] = useState(false);
  return (
    <Notice icon="account-tie-outline" message={t('owners.unnamed', { name: user.displayName })}>
      <Row>
        <Button
          variant="secondary"
          label={t('owners.addName')}
          onPress={() => setNaming(true)}
          testID="add-name"
        />
      </Row>
      {naming && (
        <NameSheet
          person={{ displayName: '' }}
          onSave={(values) => changeMe(values).then(setUser)}
          onClose={() => setNaming(false)}
        />
      )}
    </Notice>
  );
}
