import type { ReactElement } from 'react';

import type { ScreenProps } from '../../routes/RootStackParamList';
import { HistoryExport } from './HistoryExport';
import { RangeExport } from './RangeExport';

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>): ReactElement {
  return params.isWholeHistory ? <HistoryExport /> : <RangeExport month={params.month} />;
}
