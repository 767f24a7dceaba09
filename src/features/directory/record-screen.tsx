import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { goBack } from "@/ui/go-back";

import { RecordDetail } from "./record-detail";

export function RecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordDetail id={id} onClose={goBack} />;
}
