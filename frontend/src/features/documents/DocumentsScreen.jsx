import { useUser } from '../../contexts/SessionContext';
import { CompanyDocumentsScreen } from './CompanyDocumentsScreen';
import { OwnerDocumentsScreen } from './OwnerDocumentsScreen';

export function DocumentsScreen({ route }) {
  return useUser().role === 'owner' ? <OwnerDocumentsScreen route={route} /> : <CompanyDocumentsScreen />;
}
