import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import LockPasswordIcon from "@hugeicons/core-free-icons/LockPasswordIcon";
import WifiOff01Icon from "@hugeicons/core-free-icons/WifiOff01Icon";

import type { TFunction } from "@/i18n";
import type { Tone } from "@/theme/colors";
import type { IconSource } from "@/ui/icon";

import type { BannerState } from "./banner-state";

type BannerContent = { icon: IconSource; tone: Tone; title?: string; message: string };

const PROBLEM_ADVICE_KEYS = {
  unsupportedVersion: "sync.banner.contactAdministrator",
  gatewayFailure: "sync.banner.workIsKept",
  deviceFailure: "sync.banner.checkStorage",
} as const;

export function getBannerContent(state: BannerState, t: TFunction): BannerContent {
  switch (state.kind) {
    case "offline":
      return {
        icon: WifiOff01Icon,
        tone: "neutral",
        title: t("sync.banner.offline"),
        message:
          state.count > 0
            ? t("sync.banner.offlinePending", { count: state.count })
            : t("sync.banner.offlineIdle"),
      };
    case "pending":
      return {
        icon: CloudUploadIcon,
        tone: "neutral",
        message: t("sync.banner.pending", { count: state.count }),
      };
    case "failed":
      return {
        icon: AlertCircleIcon,
        tone: "danger",
        message: t("sync.banner.failed", { count: state.count }),
      };
    case "sessionExpired":
      return {
        icon: LockPasswordIcon,
        tone: "warning",
        title: t("sync.banner.sessionExpired"),
        message: t("sync.banner.workIsKept"),
      };
    case "serverRestored":
      return {
        icon: InformationCircleIcon,
        tone: "info",
        title: t("sync.banner.serverRestored"),
        message: t("sync.banner.checkRecentWork"),
      };
    case "unsupportedVersion":
    case "gatewayFailure":
    case "deviceFailure":
      return {
        icon: AlertCircleIcon,
        tone: "danger",
        title: t(`sync.banner.${state.kind}`),
        message: t(PROBLEM_ADVICE_KEYS[state.kind]),
      };
  }
}
