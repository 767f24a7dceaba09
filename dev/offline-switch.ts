import {
  applyOfflineSwitchToAxios,
  isOfflineSwitchOn,
  setOfflineSwitch,
} from "./adapters/preview-network";

const STYLES = `
  #offline-switch {
    position: fixed; top: 0; left: 50%; z-index: 10000; transform: translateX(-50%);
    height: 16px; padding: 0 10px; border: 0; border-radius: 0 0 8px 8px;
    background: #1a1a1a; color: #fff; font: 10px/16px system-ui; cursor: pointer; opacity: 0;
  }
  #offline-switch:hover, #offline-switch:focus-visible, #offline-switch[aria-pressed="true"] {
    opacity: 1;
  }
`;

/** Adds a switch to the top edge of the page, visible on hover and while it is on. */
export function mountOfflineSwitch(): void {
  applyOfflineSwitchToAxios();

  const style = Object.assign(document.createElement("style"), { textContent: STYLES });
  const button = Object.assign(document.createElement("button"), {
    id: "offline-switch",
    textContent: "Airplane mode (Alt+O)",
    ariaPressed: String(isOfflineSwitchOn()),
  });
  button.addEventListener("click", () => {
    setOfflineSwitch(!isOfflineSwitchOn());
    button.ariaPressed = String(isOfflineSwitchOn());
  });
  window.addEventListener("keydown", (event) => {
    if (event.altKey && event.code === "KeyO") button.click();
  });
  // The shortcut still works in an automated browser, whose screenshots must not show the switch.
  if (navigator.webdriver) return;
  document.head.append(style);
  document.body.append(button);
}
