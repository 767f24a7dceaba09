import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import { skipToken, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/api/gateway-error";
import { checkGateway } from "@/api/gateway-version";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import type { ColorName } from "@/theme/colors";
import { spacing } from "@/theme/tokens";
import { Icon, type IconSource } from "@/ui/icon";
import { Text } from "@/ui/text";
import { useDebouncedValue } from "@/ui/use-debounced-value";

import { parseGatewayAddress } from "./gateway-address";

const CHECK_DELAY_MS = 600;

/** Checks the address once typing pauses, so the user sees whose gateway it is before signing in. */
export function AddressStatus({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = parseGatewayAddress(address, useAdapters().deviceInfo.isHttpAllowed);
  const isTypingPaused = useDebouncedValue(serverUrl, CHECK_DELAY_MS) === serverUrl;
  const { data, error, isFetching } = useQuery({
    queryKey: ["gatewayVersion", serverUrl],
    queryFn:
      serverUrl !== undefined && isTypingPaused
        ? ({ signal }) => checkGateway({ serverUrl, signal })
        : skipToken,
    gcTime: 0,
  });

  if (hasErrorCode(error, "unsupported_version"))
    return (
      <StatusLine icon={AlertCircleIcon} color="danger" text={t("errors.unsupported_version")} />
    );
  if (error) return <StatusLine icon={AlertCircleIcon} text={t("connect.noGateway")} />;
  if (!data) return <StatusLine text={isFetching ? t("connect.checking") : ""} />;
  const name = data.organisationName ?? t("connect.gateway");
  return serverUrl?.startsWith("https:") ? (
    <StatusLine icon={CheckmarkCircle02Icon} color="success" text={t("connect.secure", { name })} />
  ) : (
    <StatusLine icon={CheckmarkCircle02Icon} text={t("connect.unencrypted", { name })} />
  );
}

type StatusLineProps = { icon?: IconSource; color?: ColorName; text: string };

function StatusLine({ icon, color = "textSecondary", text }: StatusLineProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.line}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The empty line keeps its height, so the fields below do not move under the user's finger.
  line: { minHeight: 16, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
