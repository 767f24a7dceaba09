import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useAdapters } from "@/state/app-state-provider";

import { formatGatewayAddress, parseGatewayAddress, type ParsedAddress } from "./gateway-address";

type SetupAddress = {
  /** The last address that a link or a scanned code supplied. */
  received: ParsedAddress | null;
  receiveAddress: (address: string) => void;
};

/** Passes on the valid addresses of setup links and scanned codes. */
export function useSetupAddress(onAddress: (address: string) => void): SetupAddress {
  const { isHttpAllowed } = useAdapters().deviceInfo;
  const { server } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams: (params: { server: undefined }) => void }>();
  const [received, setReceived] = useState<ParsedAddress | null>(null);

  function receiveAddress(address: string): void {
    const parsed = parseGatewayAddress(address, isHttpAllowed);
    setReceived(parsed);
    if (parsed.serverUrl !== undefined) onAddress(formatGatewayAddress(parsed.serverUrl));
  }

  const receiveLink = useEffectEvent((address: string | string[]) => {
    // A link with several addresses is ambiguous.
    receiveAddress(Array.isArray(address) ? "" : address);
    // The same link can then be opened again.
    navigation.setParams({ server: undefined });
  });
  useEffect(() => {
    if (server !== undefined) receiveLink(server);
  }, [server]);

  return { received, receiveAddress };
}
