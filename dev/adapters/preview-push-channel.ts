import { GatewayPushChannel } from "@/platform/gateway-push-channel";
import type { PushChannelFactory } from "@/platform/push-channel";
import { systemClock } from "@/platform/system-clock";

import { FakePushChannel } from "./fake-push-channel";
import { isPreviewOffline } from "./preview-network";

/** The browser console reaches it as `paraph.pushChannel`. */
export const fakePushChannel = new FakePushChannel();

/** Delivers the fake's events beside those of the gateway's socket, except while offline. */
export const createPreviewPushChannel: PushChannelFactory = (readConnection) => {
  const channels = [new GatewayPushChannel(systemClock, readConnection), fakePushChannel];
  return {
    register: () => channels.forEach((channel) => channel.register()),
    unregister: () => channels.forEach((channel) => channel.unregister()),
    onMessage(handler) {
      const removers = channels.map((channel) =>
        channel.onMessage((message) => isPreviewOffline() || handler(message)),
      );
      return () => removers.forEach((removeHandler) => removeHandler());
    },
  };
};
