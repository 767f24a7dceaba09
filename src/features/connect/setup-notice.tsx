import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { Banner } from "@/ui/banner";
import { useAnnouncement } from "@/ui/use-announcement";

import type { ParsedAddress } from "./gateway-address";

const MESSAGE_KEYS = {
  filled: "connect.setup.filled",
  addressRequired: "connect.setup.invalid",
  addressInvalid: "connect.setup.invalid",
  addressInsecure: "connect.setup.insecure",
} as const;

export function SetupNotice({ problem }: Pick<ParsedAddress, "problem">): ReactElement {
  const message = useTranslation().t(MESSAGE_KEYS[problem ?? "filled"]);
  useAnnouncement(message);
  return problem ? (
    <Banner icon={AlertCircleIcon} tone="danger" message={message} />
  ) : (
    <Banner icon={InformationCircleIcon} tone="info" message={message} />
  );
}
