import { toBase64 } from "@exodus/bytes/base64.js";
import type { DOMProps } from "expo/dom";
import { Platform, useWindowDimensions } from "react-native";

import { useAdapters } from "@/state/app-state-provider";
import { getContentPath } from "@/sync/files/content-path";
import { useColors } from "@/theme/theme";
import { textVariants } from "@/theme/tokens";

import type { RangeReader } from "../dom/range-reader";
import type { RichTextTheme } from "../dom/rich-text-style";

/** The page scrolls its own content, so the WebView itself neither bounces nor adds insets. */
export const WEB_VIEW_PROPS: DOMProps = {
  style: { flex: 1 },
  bounces: false,
  contentInsetAdjustmentBehavior: "never",
  hideKeyboardAccessoryView: true,
};

export function useRangeReader(hashSha256: string): RangeReader {
  const { files } = useAdapters();
  return async (offset, length) =>
    toBase64(await files.readBytes(getContentPath(hashSha256), { offset, length }));
}

export function useRichTextTheme(): RichTextTheme {
  const { background, surface, border, textPrimary, textSecondary } = useColors();
  const { fontScale } = useWindowDimensions();
  // Android's WebView applies the system's text size itself; iOS's does not.
  const fontSize = textVariants.body.fontSize * (Platform.OS === "ios" ? fontScale : 1);
  return { background, surface, border, textPrimary, textSecondary, fontSize };
}
