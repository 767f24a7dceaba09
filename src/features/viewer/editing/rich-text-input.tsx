import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { ConfirmDialog } from "@/ui/confirm-dialog";

import { LoadingOverlay } from "../content-states";
import { useRichTextTheme, WEB_VIEW_PROPS } from "../content/web-view-bridge";
import RichTextEditor from "../dom/rich-text-editor";
import type { TextEditing } from "./use-text-editing";

type RichTextInputProps = { editing: TextEditing; onUseExternalApp: () => void };

/** Stays read-only until the user has agreed to lose any markup that the editor drops. */
export function RichTextInput({ editing, onUseExternalApp }: RichTextInputProps): ReactElement {
  const { t } = useTranslation();
  const theme = useRichTextTheme();
  const [status, setStatus] = useState<"loading" | "confirming" | "editing">("loading");

  function handleLoad(html: string, isMarkupDropped: boolean): void {
    editing.adoptLoadedText(html);
    setStatus(isMarkupDropped ? "confirming" : "editing");
  }

  return (
    <View style={styles.fill}>
      <RichTextEditor
        label={t("editor.text")}
        toolbarLabels={t("editor.tools", { returnObjects: true })}
        theme={theme}
        isEditable={status === "editing"}
        readHtml={async () => editing.getText()}
        onLoad={handleLoad}
        onChange={editing.changeText}
        onError={onUseExternalApp}
        // iOS would scroll the whole page, toolbar included, when the keyboard opens.
        dom={{ ...WEB_VIEW_PROPS, scrollEnabled: false }}
      />
      {status === "loading" && <LoadingOverlay />}
      <ConfirmDialog
        isOpen={status === "confirming"}
        title={t("editor.droppedMarkup.title")}
        message={t("editor.droppedMarkup.message")}
        confirmLabel={t("editor.droppedMarkup.editAnyway")}
        cancelLabel={t("editor.droppedMarkup.useExternalApp")}
        onConfirm={() => setStatus("editing")}
        onCancel={onUseExternalApp}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
