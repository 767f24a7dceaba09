import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { FieldChange } from "@/api/generated/types.gen";
import { useFieldDescriber } from "@/features/card-fields/use-field-describer";
import { useExclusiveTask } from "@/features/files/use-exclusive-task";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { RadioRow } from "@/ui/choice-rows";
import { ErrorText } from "@/ui/field";
import { Section } from "@/ui/section";
import { Sheet } from "@/ui/sheet";

import { type ConflictItem, resolveConflicts } from "./resolve-conflicts";

type ConflictSheetProps = {
  item: ConflictItem;

  isOpen: boolean;
  onClose: () => void;
};

export function ConflictSheet({ item, ...sheetProps }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const describeField = useFieldDescriber();
  const { runTask, isRunning, errorMessage } = useExclusiveTask();
  const [serverKeys, setServerKeys] = useState<FieldChange["key"][]>([]);

  async function saveChoices(): Promise<void> {
    await resolveConflicts(outbox, item, serverKeys);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t("documents.conflict.title")}
      subtitle={t("documents.conflict.subtitle")}
      footer={
        <Button
          isExpanded
          label={t("common.save")}
          isLoading={isRunning}
          onPress={() => runTask(saveChoices)}
        />
      }
    >
      {item.errorDetails.conflicts?.map(({ key, value, serverValue }) => {
        const field = { documentId: item.entityId, key };
        const { label, text } = describeField({ ...field, value });
        const otherKeys = serverKeys.filter((serverKey) => serverKey !== key);

        return (
          <Section key={key ?? ""} title={label}>
            <View role="radiogroup" aria-label={label}>
              <Card>
                <RadioRow
                  title={text}
                  subtitle={t("documents.conflict.mine")}
                  isChecked={!serverKeys.includes(key)}
                  onPress={() => setServerKeys(otherKeys)}
                />
                <RadioRow
                  title={describeField({ ...field, value: serverValue }).text}
                  subtitle={t("documents.conflict.server")}
                  isChecked={serverKeys.includes(key)}
                  onPress={() => setServerKeys([...otherKeys, key])}
                />
              </Card>
            </View>
          </Section>
        );
      })}
      {errorMessage !== null && <ErrorText message={errorMessage} />}
    </Sheet>
  );
}
