import { router, useNavigationContainerRef, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { api } from './api';
import { useApp, useIsSignedIn, usePreference } from './AppContext';
import { PROFILE_QUERY_KEY } from './queryCache';
import { AREAS } from './workspaces';

/** After a reload or a deep link there is no previous screen, so Back opens `fallbackHref`. */
export function goBack(fallbackHref = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Opens `href` with no screens left behind it. */
export function resetTo(href) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Leaves a finished checkout. A browser keeps its history, so that Back does not leave the site. */
export function replaceWithWallet() {
  if (Platform.OS === 'web') router.replace('/wallet');
  else resetTo('/wallet');
}

/** Returns a function that opens sign-in, which afterwards continues to `next` or to this screen. */
export function useOpenSignIn() {
  const currentHref = useUnstableGlobalHref();
  return (next = currentHref) => router.push({ pathname: '/auth/sign-in', params: { next } });
}

/** Returns a function that opens `href`, by way of sign-in if needed. */
export function useOpenAfterSignIn() {
  const openSignIn = useOpenSignIn();
  return useIsSignedIn() ? router.push : openSignIn;
}

/** Returns a function that opens the area of `{ role, venueId }`, or the guest tabs for null. */
export function useOpenWorkspace() {
  const [, setWorkspace] = usePreference('workspace');
  return (workspace) => {
    setWorkspace(workspace ? { role: workspace.role, venueId: workspace.venueId } : null);
    resetTo(workspace ? AREAS[workspace.role].path : '/');
  };
}

/** For a role that was just gained, which the cached profile does not list yet. */
export function useOpenNewWorkspace() {
  const { queryClient } = useApp();
  const openWorkspace = useOpenWorkspace();
  return async (workspace) => {
    await queryClient.prefetchQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: api.account.get });
    openWorkspace(workspace);
  };
}

export function useIsNavigationReady() {
  const navigationRef = useNavigationContainerRef();
  return useSyncExternalStore(
    (listener) => navigationRef.addListener('ready', listener),
    () => navigationRef.isReady(),
  );
}

/** When the app starts on its home screen, staff land in the area that they were last working. */
export function useResumeWorkspace() {
  const pathname = usePathname();
  const isSignedIn = useIsSignedIn();
  const [workspace] = usePreference('workspace');
  const resumeWorkspace = useEffectEvent(() => {
    if (pathname === '/' && isSignedIn && workspace) router.replace(AREAS[workspace.role].path);
  });
  // Android reads the launch URL asynchronously, so `pathname` is "/" until navigation is ready.
  const isReady = useIsNavigationReady();
  useEffect(() => {
    if (isReady) resumeWorkspace();
  }, [isReady]);
}

/** Loads screens that must open offline. In a browser each screen is otherwise fetched on first use. */
export function usePreloadedRoutes(filePattern) {
  const { routes, services } = useApp();
  useEffect(() => {
    const fileNames = routes.keys().filter((fileName) => filePattern.test(fileName));
    Promise.all(fileNames.map((fileName) => routes(fileName))).catch(services.crashReporter.record);
  }, [routes, services, filePattern]);
}
