import { MemoryNotifier } from "./memory-notifier";
import { arePermissionsDenied } from "./preview-permissions";

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: fixed; top: calc(env(safe-area-inset-top) + 8px);
  left: 50%; transform: translateX(-50%); z-index: 9999;
  width: min(374px, 96vw); padding: 12px 16px; border: 0; border-radius: 16px; cursor: pointer;
  background: #2b2b2b; color: #f2f2f2; font: 14px/20px system-ui, sans-serif; text-align: left;
  white-space: pre-line; box-shadow: 0 4px 16px #0004`;

/** Draws a notification as a banner over the page, in the role of the phone's system UI. */
export function createPreviewNotifier(): MemoryNotifier {
  const notifier = new MemoryNotifier();
  if (arePermissionsDenied()) notifier.permission = "denied";
  notifier.onShow = (notification) => {
    const banner = document.createElement("button");
    banner.textContent = `${notification.title}\n${notification.body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.addEventListener("click", () => {
      banner.remove();
      notifier.tapNotification(notification);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  };
  return notifier;
}
