const BROWSER_STYLES = `
  /* A hidden toast waits below the screen's edge, where a browser would scroll to it. */
  #root { overflow: clip; }
  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(+ input[role='switch']) { background-color: white !important; }
`;

/** Corrects what a browser draws differently from a phone. */
export function applyBrowserStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = BROWSER_STYLES;
  document.head.append(styleElement);
}
