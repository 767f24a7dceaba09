import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DocumentDetail } from "@/features/documents/card/document-detail";
import { goBack } from "@/ui/go-back";

export default function DocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentDetail id={id} onClose={goBack} />;
}
