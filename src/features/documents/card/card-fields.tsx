import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useFieldFormatter } from "@/features/card-fields/use-field-formatter";
import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocumentTypes, selectRecords } from "@/sync/views/row-selectors";
import { KeyValueRow } from "@/ui/key-value-row";

import { useTypeFields } from "../use-type-fields";

export function CardFields({ document }: { document: LocalDocument }): ReactElement {
  const { t } = useTranslation();
  const { typeId, regNumber, fields, authorId, createdAt } = document;
  const { formatDate } = useFormatters();
  const getEmployeeName = useEmployeeNames();
  const formatValue = useFieldFormatter();
  const records = useAppSelector(selectRecords);
  const typeName = useAppSelector((state) => selectDocumentTypes(state).get(typeId)?.name);
  const typeFields = useTypeFields(typeId);
  const entriesOutsideType = Object.entries(fields).filter(
    ([key]) => !typeFields.some((field) => field.key === key),
  );

  return (
    <View>
      {regNumber !== null && <KeyValueRow label={t("documents.number")} value={regNumber} />}
      {typeName !== undefined && <KeyValueRow label={t("documents.type")} value={typeName} />}
      {typeFields.map(({ key, label, kind }) => {
        const value = fields[key];
        if (!value) return null;
        const isLink = kind === "record" && records.has(value);
        return (
          <KeyValueRow
            key={key}
            label={label}
            value={formatValue(kind, value)}
            onPress={isLink ? () => router.navigate(`/record/${value}`) : undefined}
          />
        );
      })}
      {entriesOutsideType.map(([key, value]) => (
        <KeyValueRow key={key} label={key} value={records.get(value)?.title ?? value} />
      ))}
      <KeyValueRow label={t("documents.author")} value={getEmployeeName(authorId)} />
      <KeyValueRow label={t("documents.created")} value={formatDate(createdAt)} />
    </View>
  );
}
