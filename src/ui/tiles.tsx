import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { toneColors, type Tone } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { radii, sizes } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

const FILE_TYPES: readonly { extensions: readonly string[]; label: string; tone: Tone }[] = [
  { extensions: ["PDF"], label: "PDF", tone: "danger" },
  { extensions: ["DOC", "DOCX", "ODT", "RTF"], label: "DOC", tone: "info" },
  { extensions: ["HTM", "HTML"], label: "HTM", tone: "info" },
  { extensions: ["XLS", "XLSX", "ODS"], label: "XLS", tone: "success" },
  { extensions: ["XML"], label: "XML", tone: "success" },
  { extensions: ["PPT", "PPTX", "ODP"], label: "PPT", tone: "warning" },
  { extensions: ["JPG", "JPEG"], label: "JPG", tone: "neutral" },
];

function Tile({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: colors[toneColors[tone].background] }]}
    >
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = "neutral",
}: {
  icon: IconSource;
  tone?: Tone;
}): ReactElement {
  return (
    <Tile tone={tone}>
      <Icon icon={icon} size={20} color={toneColors[tone].foreground} />
    </Tile>
  );
}

export function FileTile({ fileName }: { fileName: string }): ReactElement {
  const extension = /\.([a-z\d]{1,4})$/i.exec(fileName)?.[1]?.toUpperCase();
  if (extension === undefined) return <IconTile icon={File02Icon} />;
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
  const tone = fileType?.tone ?? "neutral";
  return (
    <Tile tone={tone}>
      <Text
        variant="caption"
        weight="medium"
        color={toneColors[tone].foreground}
        allowFontScaling={false}
      >
        {fileType?.label ?? extension}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.rowLeading,
    height: sizes.rowLeading,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
});
