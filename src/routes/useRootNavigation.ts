import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from './RootStackParamList';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
