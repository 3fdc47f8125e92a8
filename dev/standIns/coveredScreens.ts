/**
 * The browser's stack navigator gives a covered screen `display: none`, where a phone keeps its layout. FlashList
 * would then measure every row as 0 high, render all of them and lose its scroll offset.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent =
    'div[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
