import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useUser } from '../../contexts/SessionContext';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useThreadOf } from '../../hooks/useThreads';
import { Conversation } from './Conversation';
import { Inbox } from './Inbox';
import { useTrays } from './useTrays';

function OwnersChat() {
  const { t } = useText();
  const { companyName } = useUser();
  const { desk, cramped } = useLayout();
  const trayOf = useTrays();
  return (
    <Screen title={t('app.tabs.chat')} subtitle={!cramped && companyName} scroll={false}>
      <Loaded query={useThreadOf()}>
        {(thread) => thread && <Conversation thread={thread} tray={trayOf(thread)} aboveTabs={!desk} />}
      </Loaded>
    </Screen>
  );
}

/** An owner has one thread, so the tab opens straight into it. */
export const ChatScreen = (props) => (useUser().role === 'owner' ? <OwnersChat /> : <Inbox {...props} />);
