import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { DecisionSheet } from "@/features/assignments/decision-sheet";
import { useTranslation } from "@/i18n";
import { Button } from "@/ui/button";

/** Rejects the selected approval and sign assignments with one comment for all of them. */
export function RejectButton({ assignments }: { assignments: Assignment[] }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [comment, setComment] = useState("");
  return (
    <>
      <Button
        variant="tonal"
        isExpanded
        label={`${t("assignments.actions.reject")} ${assignments.length}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <View style={styles.overlay}>
        <DecisionSheet
          isOpen={isSheetOpen}
          choice={{ result: "rejected" }}
          assignments={assignments}
          draft={{ value: comment, onChangeText: setComment }}
          onClose={() => setIsSheetOpen(false)}
          onDecided={() => setComment("")}
        />
      </View>
    </>
  );
}

// Out of the flow, so that the bar adds no gap for it.
const styles = StyleSheet.create({ overlay: { position: "absolute" } });
