import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLeaveGuard } from "@/features/drafts/use-leave-guard";
import { useTranslation } from "@/i18n";
import { sizes, spacing, textVariants } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { ScreenHeader } from "@/ui/headers";
import { TextInput } from "@/ui/text-input";

import { ErrorNotice, UnsavedChangesNotice } from "./editor-notices";
import { RichTextInput } from "./rich-text-input";
import { type TextEditingOptions, useTextEditing } from "./use-text-editing";

type TextEditorProps = TextEditingOptions & {
  onDiscardDraft: () => void;
  onUseExternalApp: () => void;
};

/** Save is in the header, so that the keyboard leaves as much room as possible for the text. */
export function TextEditor(props: TextEditorProps): ReactElement {
  const { document, initialDraft, isRestored, onDiscardDraft, onUseExternalApp } = props;
  const { t } = useTranslation();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const editing = useTextEditing(props);
  const { leaveDialog } = useLeaveGuard(editing.isDraftUnstored && !editing.isSaving);

  const saveButton = (
    <Button
      size="small"
      label={t("common.save")}
      isLoading={editing.isSaving}
      onPress={editing.saveText}
      style={styles.saveButton}
    />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <ScreenHeader
        title={document.name}
        navigation="close"
        onNavigate={editing.closeEditor}
        actions={saveButton}
      />
      {isRestored && (
        <UnsavedChangesNotice message={t("editor.draftRestored")} onDiscard={onDiscardDraft} />
      )}
      {editing.errorMessage !== null && <ErrorNotice message={editing.errorMessage} />}
      <View style={[styles.fill, { marginBottom: bottomInset }]}>
        {initialDraft.isRichText ? (
          <RichTextInput editing={editing} onUseExternalApp={onUseExternalApp} />
        ) : (
          <TextInput
            multiline
            aria-label={t("editor.text")}
            placeholder={t("editor.placeholder")}
            autoFocus={initialDraft.text === ""}
            defaultValue={initialDraft.text}
            onChangeText={editing.changeText}
            style={styles.input}
          />
        )}
      </View>
      {leaveDialog}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  saveButton: { marginRight: spacing.md },
  input: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    padding: spacing.lg,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: "top",
  },
});
