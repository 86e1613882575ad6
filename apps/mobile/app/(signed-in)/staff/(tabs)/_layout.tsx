import type { ReactNode } from 'react';
import { FloatingTabs } from '@/components/ui/TabBar';
import { useQueue } from '@/lib/hooks/use-desk';

export default function StaffTabs(): ReactNode {
  const unread = useQueue('all', '').firstPage?.counts.unread;
  return (
    <FloatingTabs
      tabs={[
        { route: 'index', label: 'Queue', icon: 'inbox', badge: unread },
        { route: 'calendar', label: 'Calendar', icon: 'calendar' },
        { route: 'community', label: 'Community', icon: 'people' },
        { route: 'announce', label: 'Announce', icon: 'megaphone' },
        { route: 'settings', label: 'Settings', icon: 'settings' },
      ]}
    />
  );
}
