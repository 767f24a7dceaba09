import ArrowTurnForwardIcon from "@hugeicons/core-free-icons/ArrowTurnForwardIcon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import InboxIcon from "@hugeicons/core-free-icons/InboxIcon";
import Megaphone01Icon from "@hugeicons/core-free-icons/Megaphone01Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import UnavailableIcon from "@hugeicons/core-free-icons/UnavailableIcon";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Notification } from "@/api/generated/types.gen";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import type { Tone } from "@/theme/colors";
import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";
import type { IconSource } from "@/ui/icon";
import { Pressable } from "@/ui/pressable";
import { Text } from "@/ui/text";
import { IconTile } from "@/ui/tiles";

import { getEventHeading } from "./alerts";

const EVENT_TILES: Record<Notification["event"], { icon: IconSource; tone: Tone }> = {
  assigned: { icon: InboxIcon, tone: "neutral" },
  taskCompleted: { icon: Tick02Icon, tone: "success" },
  taskRejected: { icon: Cancel01Icon, tone: "danger" },
  taskAborted: { icon: UnavailableIcon, tone: "warning" },
  assignmentForwarded: { icon: ArrowTurnForwardIcon, tone: "info" },
  assignmentWithdrawn: { icon: UnavailableIcon, tone: "neutral" },
  versionConflict: { icon: Copy01Icon, tone: "warning" },
  announcement: { icon: Megaphone01Icon, tone: "neutral" },
};

type NoticeRowProps = { notice: Notification; now: Date; onPress: (notice: Notification) => void };

export function NoticeRow({ notice, now, onPress }: NoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const heading = useAppSelector((state) => getEventHeading(notice, state, t));
  const time = useFormatters().formatShortDate(notice.receivedAt, now);
  const body =
    notice.event === "versionConflict" ? t("notifications.versionConflictHint") : notice.body;
  const label = [
    !notice.read && t("notifications.notices.unread"),
    heading,
    notice.title,
    body,
    time,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Pressable aria-label={label} onPress={() => onPress(notice)} style={styles.row}>
      <View>
        <IconTile {...EVENT_TILES[notice.event]} />
        {!notice.read && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.headingLine}>
          <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.texts}>
            {heading}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        <Text weight={notice.read ? "regular" : "medium"}>{notice.title}</Text>
        {Boolean(body) && (
          <Text variant="small" color="textSecondary">
            {body}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  headingLine: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  unreadDot: {
    position: "absolute",
    top: -2,
    left: -2,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.info,
  },
}));
