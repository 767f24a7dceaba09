import { type ReactElement, useState } from "react";

import { Screen } from "@/ui/screen";

import { MissingDocumentScreen } from "../missing-document";
import { useStoredDocument } from "../use-stored-document";
import { EditSession } from "./edit-session";

export function EditScreen({ documentId }: { documentId: string }): ReactElement {
  const storedDocument = useStoredDocument(documentId);
  // A pull that removes the card must not close an editor that holds the user's text.
  const [document, setDocument] = useState(storedDocument);
  if (storedDocument && storedDocument !== document) setDocument(storedDocument);
  const [sessionNumber, setSessionNumber] = useState(0);

  const latestVersion = document?.versions.at(-1);
  if (!document || !latestVersion) return <MissingDocumentScreen />;
  return (
    <Screen>
      <EditSession
        key={sessionNumber}
        document={document}
        latestVersion={latestVersion}
        onRestart={() => setSessionNumber(sessionNumber + 1)}
      />
    </Screen>
  );
}
