import TextFontIcon from "@hugeicons/core-free-icons/TextFontIcon";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "@/i18n";
import type { LocalVersion } from "@/sync/views/local-rows";
import { useAppColorScheme } from "@/theme/theme";
import { sizes, spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { Text } from "@/ui/text";

import { getContentKind } from "../content-kind";
import { ContentProblem } from "../content-states";
import RichTextView from "../dom/rich-text-view";
import { splitIntoBlocks } from "./split-text";
import { type DecodedFile, TextLoader } from "./text-loader";
import { useRichTextTheme, WEB_VIEW_PROPS } from "./web-view-bridge";

function PlainText({ text }: { text: string }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <FlashList
      data={splitIntoBlocks(text)}
      tabIndex={0}
      contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom }}
      renderItem={({ item }) => (
        <Text selectable style={styles.block}>
          {item}
        </Text>
      )}
    />
  );
}

function RichText({ version, html }: { version: LocalVersion; html: string }): ReactElement {
  const theme = useRichTextTheme();
  const colorScheme = useAppColorScheme();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <ContentProblem version={version} problem="corrupt" />;
  return (
    <View style={styles.fill}>
      <RichTextView
        key={colorScheme}
        label={version.fileName}
        theme={theme}
        readHtml={async () => html}
        onError={() => setHasFailed(true)}
        dom={WEB_VIEW_PROPS}
      />
    </View>
  );
}

export function TextContent({ version }: { version: LocalVersion }): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<DecodedFile | null>(null);
  if (file === null) return <TextLoader version={version} onLoad={setFile} />;
  return (
    <>
      {file.chosenEncoding !== null && (
        <Banner
          icon={TextFontIcon}
          message={t("viewer.encoding.current", { encoding: file.chosenEncoding })}
          action={{ label: t("viewer.encoding.change"), onPress: () => setFile(null) }}
          style={styles.banner}
        />
      )}
      {getContentKind(version) === "richText" ? (
        <RichText version={version} html={file.text} />
      ) : (
        <PlainText text={file.text} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginHorizontal: spacing.lg },
  block: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
  },
});
