import { CommonActions } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList } from '../../navigation/routes';

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

function isRouteOf({ params }: { params?: object }, credentialIds: readonly string[]): boolean {
  return (
    params !== undefined && 'credentialId' in params && credentialIds.some((id) => id === params.credentialId)
  );
}

/** Removes every screen of the credentials with `credentialIds` from the stack, once they no longer exist. */
export function closeCredentialRoutes(navigation: StackNavigation, credentialIds: readonly string[]): void {
  navigation.dispatch((state) => {
    const routes = state.routes.filter((route) => !isRouteOf(route, credentialIds));
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/** Returns to the refresh that opened this screen, with its list, or else starts one that follows the plan. */
export function openRefresh(navigation: StackNavigation, credentialId: string): void {
  const previousRoute = navigation.getState().routes.at(-2);
  if (previousRoute?.name === 'Refresh' && isRouteOf(previousRoute, [credentialId])) navigation.goBack();
  else navigation.navigate('Refresh', { credentialId }, { pop: true, merge: false });
}
