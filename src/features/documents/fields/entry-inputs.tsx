import { useStore } from "@tanstack/react-form";
import { useRef } from "react";
import { Platform, type TextInput } from "react-native";

import { useTranslation } from "@/i18n";
import { withFieldGroup } from "@/ui/form/use-app-form";

import type { CardEntry } from "./card-entries";
import { DateInput, RecordInput } from "./picker-inputs";

const defaultValues: { entries: CardEntry[] } = { entries: [] };

/** The decimal pad of iOS has no minus sign. */
const NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export const EntryInputs = withFieldGroup({
  defaultValues,
  render: function EntryInputGroup({ group }) {
    const { t } = useTranslation();
    const entries = useStore(group.store, (state) => state.values.entries);
    const textInputs = useRef<(TextInput | null)[]>([]);

    return entries.map(({ key, kind, isRequired, directoryName, ...entry }, index) => {
      const label = isRequired ? entry.label : t("documents.fields.optional", entry);
      const nextKind = entries[index + 1]?.kind;
      const hasNextInput = nextKind === "text" || nextKind === "number";
      return (
        <group.AppField key={`${index}/${key}`} name={`entries[${index}].text`}>
          {(field) => {
            if (kind === "date") return <DateInput label={label} title={entry.label} />;
            if (kind === "record")
              return <RecordInput label={label} title={entry.label} directory={directoryName} />;
            return (
              <field.TextField
                ref={(input) => void (textInputs.current[index] = input)}
                label={label}
                keyboardType={kind === "number" ? NUMBER_KEYBOARD : "default"}
                returnKeyType={hasNextInput ? "next" : "done"}
                submitBehavior={hasNextInput ? "submit" : "blurAndSubmit"}
                onSubmitEditing={() => textInputs.current[index + 1]?.focus()}
              />
            );
          }}
        </group.AppField>
      );
    });
  },
});
