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
  const [lastLink, setLastLink] = useState<string | null>(null);
  const receiveAddress = (address: string): void =>
    setReceived(parseGatewayAddress(address, isHttpAllowed));

  // A link with several addresses is ambiguous, so it counts as one with none.
  const link = Array.isArray(server) ? "" : (server ?? null);
  if (link !== lastLink) {
    setLastLink(link);
    if (link !== null) receiveAddress(link);
  }

  const applyAddress = useEffectEvent(({ serverUrl }: ParsedAddress) => {
    if (serverUrl !== undefined) onAddress(formatGatewayAddress(serverUrl));
    // The same link can then be opened again.
    navigation.setParams({ server: undefined });
  });
  useEffect(() => {
    if (received) applyAddress(received);
  }, [received]);

  return { received, receiveAddress };
}
