const STYLES = `
  #root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }
`;

/**
 * Lets a screen under another one keep its size, as on a phone. In a browser the stack gives it
 * `display: none`, so its lists measure rows of zero height and then draw all of them or none.
 */
export function keepCoveredScreenLayout(): void {
  document.head.append(Object.assign(document.createElement("style"), { textContent: STYLES }));
}
