import type { ReactNode } from 'react';
import { FloatingTabs } from '@/components/ui/TabBar';
import { useInbox } from '@/lib/hooks/use-inbox';

export default function ResidentTabs(): ReactNode {
  const unread = useInbox().firstPage?.unreadCount;
  return (
    <FloatingTabs
      tabs={[
        { route: 'index', label: 'Home', icon: 'home' },
        { route: 'services', label: 'Services', icon: 'bell' },
        { route: 'community', label: 'Community', icon: 'people' },
        { route: 'requests', label: 'Requests', icon: 'list' },
        { route: 'inbox', label: 'Inbox', icon: 'inbox', badge: unread },
      ]}
    />
  );
}
