import { useUser } from '../contexts/SessionContext';
import { useBadges } from '../hooks/useBadges';
import { useText } from '../hooks/useText';

const CHAT = { name: 'Chat', id: 'chat', icon: 'forum-outline', activeIcon: 'forum', topic: 'messages' };
const REPORTS = {
  name: 'Reports',
  id: 'reports',
  icon: 'chart-bar',
  activeIcon: 'chart-bar',
  raised: true,
  topic: 'reports',
};
const REQUESTS = {
  name: 'Requests',
  id: 'requests',
  icon: 'clipboard-check-outline',
  activeIcon: 'clipboard-check',
  topic: 'requests',
};
const DOCUMENTS = { name: 'Documents', id: 'documents', icon: 'folder-outline', activeIcon: 'folder' };

export const TABS = {
  owner: [
    { name: 'Home', id: 'home', icon: 'home-outline', activeIcon: 'home' },
    CHAT,
    REPORTS,
    REQUESTS,
    DOCUMENTS,
  ],
  manager: [
    { name: 'Owners', id: 'owners', icon: 'account-group-outline', activeIcon: 'account-group' },
    CHAT,
    REPORTS,
    REQUESTS,
    DOCUMENTS,
  ],
};

/** The user's tabs, each with its label, count and the props of its button. */
export function useTabs(currentName, open) {
  const { t } = useText();
  const tabs = TABS[useUser().role];
  const badgeOf = useBadges(tabs.find(({ name }) => name === currentName)?.topic);
  return tabs.map((tab) => {
    const [label, count, active] = [t(`app.tabs.${tab.id}`), badgeOf(tab.topic), tab.name === currentName];
    const button = {
      role: 'tab',
      'aria-selected': active,
      'aria-label': count ? t('app.tabCount', { label, number: count }) : label,
      testID: `tab-${tab.id}`,
      onPress: () => open(tab.name),
    };
    return { ...tab, icon: active ? tab.activeIcon : tab.icon, label, count, active, button };
  });
}
