import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { ActionBar } from "@/ui/action-bar";
import { Logo } from "@/ui/logo";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";
import { SideInsets } from "@/ui/side-insets";
import { Text } from "@/ui/text";

type LockLayoutProps = {
  title?: string;
  message?: string;
  children?: ReactNode;
  button?: ReactNode;
};

/** Without props it is the cover that the app switcher shows. */
export function LockLayout({ title, message, children, button }: LockLayoutProps): ReactElement {
  return (
    <SideInsets>
      <Screen>
        <ScreenBody tabIndex={undefined} contentContainerStyle={styles.body}>
          <Logo />
          {title !== undefined && (
            <View style={styles.texts}>
              <Text role="heading" variant="title" isCentered>
                {title}
              </Text>
              <Text variant="small" color="textSecondary" isCentered>
                {message}
              </Text>
            </View>
          )}
          {children}
        </ScreenBody>
        {Boolean(button) && (
          <ActionBar hasDivider={false}>
            <View style={styles.buttonRow}>
              <View style={styles.button}>{button}</View>
            </View>
          </ActionBar>
        )}
      </Screen>
    </SideInsets>
  );
}

const styles = StyleSheet.create({
  body: {
    maxWidth: 448,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  texts: { gap: spacing.sm },
  buttonRow: { flex: 1, alignItems: "center", paddingHorizontal: spacing.sm },
  button: { width: "100%", maxWidth: 400 },
});
