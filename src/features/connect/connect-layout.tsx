import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { spacing } from "@/theme/tokens";
import { ActionBar } from "@/ui/action-bar";
import { Logo } from "@/ui/logo";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";
import { useIsWide } from "@/ui/use-is-wide";

import { LanguageToggle } from "./language-toggle";

type ConnectLayoutProps = {
  title: string;
  message: string;
  children: ReactNode;
  buttons: ReactNode;
  /** Scrolls to the end, where a small screen would otherwise hide the error. */
  hasErrorAtEnd?: boolean;
};

/** The frame of each step before Inbox. A tablet keeps the buttons right under the content. */
export function ConnectLayout({
  title,
  message,
  children,
  buttons,
  hasErrorAtEnd = false,
}: ConnectLayoutProps): ReactElement {
  const isWide = useIsWide();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <Screen>
      <FormBody
        ref={scrollRef}
        onContentSizeChange={() => {
          if (hasErrorAtEnd) scrollRef.current?.scrollToEnd();
        }}
        contentContainerStyle={[styles.body, isWide && styles.wideBody]}
      >
        <View style={styles.topRow}>
          <Logo />
          <LanguageToggle />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
        </View>
        {children}
        {isWide && <View style={styles.wideButtons}>{buttons}</View>}
      </FormBody>
      {!isWide && (
        <ActionBar hasDivider={false}>
          <View style={styles.buttons}>{buttons}</View>
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  wideBody: { maxWidth: 448, justifyContent: "center" },
  topRow: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  titles: { gap: spacing.sm, paddingVertical: spacing.xs },
  buttons: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  wideButtons: { gap: spacing.sm, paddingTop: spacing.lg },
});
