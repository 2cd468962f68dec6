import type { Icon } from 'iconsax-react-nativejs';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import TruckFast from 'iconsax-react-nativejs/dist/esm/TruckFast';

import type { Segment } from '../../domain/records/recordTypes';
import type { Colors } from '../../theme/colors';

export const SEGMENT_ICONS: Record<Segment['kind'], Icon> = { drive: TruckFast, rest: Coffee };

export function getSegmentColor(colors: Colors, kind: Segment['kind']): string {
  return kind === 'drive' ? colors.accent : colors.restSegment;
}
