import { router } from 'expo-router';

/** A screen opened by a deep link can have no history, so it returns to Portfolio. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes any screens above the tabs and selects the tab at `pathname`. */
function navigateToTab(pathname: '/' | '/holdings'): void {
  if (router.canDismiss()) router.dismissTo(pathname);
  else router.navigate(pathname);
}

export function navigateToPortfolio(): void {
  navigateToTab('/');
}

export function navigateToHoldings(): void {
  navigateToTab('/holdings');
}
