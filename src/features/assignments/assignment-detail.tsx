import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { useAppSelector } from "@/state/app-state-provider";
import { selectAssignments } from "@/sync/views/row-selectors";
import { spacing } from "@/theme/tokens";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";

import { AssignmentView } from "./assignment-view";
import { MissingAssignment } from "./missing-assignment";

type AssignmentDetailProps = {
  id: string;
  /** Omitted in the detail pane, which has no back button. */
  onClose?: () => void;
  /** True when it was opened by the previous decision and not by the user. */
  isAutoOpened: boolean;
  /** Receives the row as it was before the decision. */
  onDecided: (assignment: Assignment) => void;
};

export function AssignmentDetail({
  id,
  onClose,
  isAutoOpened,
  onDecided,
}: AssignmentDetailProps): ReactElement {
  const assignment = useAppSelector((state) => selectAssignments(state).get(id));
  return (
    <Screen>
      {onClose ? <ScreenHeader onNavigate={onClose} /> : <View style={styles.paneTop} />}
      {assignment ? (
        <AssignmentView
          key={id}
          assignment={assignment}
          isAutoOpened={isAutoOpened}
          onDecided={() => onDecided(assignment)}
        />
      ) : (
        <MissingAssignment key={id} id={id} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ paneTop: { height: spacing.lg } });
