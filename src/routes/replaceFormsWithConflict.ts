import { CommonActions } from '@react-navigation/native';

import type { RootNavigation, RootStackParamList } from './RootStackParamList';

/**
 * Replaces every screen above the tabs with the comparison. Keeping a version changes the record,
 * so no form may stay open with the old values. An edited form asks before it closes.
 */
export function replaceFormsWithConflict(
  navigation: RootNavigation,
  { type, id }: RootStackParamList['RecordConflict'],
): void {
  navigation.dispatch((state) => {
    const routes = [...state.routes.slice(0, 1), { name: 'RecordConflict', params: { type, id } }];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
