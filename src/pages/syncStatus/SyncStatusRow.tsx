import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { useSyncSummary } from './useSyncSummary';

interface SyncStatusRowProps {
  isHiddenWhenSynced?: boolean;
}

export function SyncStatusRow({ isHiddenWhenSynced }: SyncStatusRowProps): ReactElement | null {
  const navigation = useRootNavigation();
  const { state, icon, tone, title, subtitle } = useSyncSummary();
  if (isHiddenWhenSynced && state === 'synced') return null;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
