import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditScreen } from "@/features/viewer/editing/edit-screen";

export default function DocumentEditRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditScreen key={id} documentId={id} />;
}
