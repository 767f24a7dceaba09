import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon";
import SentIcon from "@hugeicons/core-free-icons/SentIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { DirectoryRecord } from "@/api/generated/types.gen";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { selectRecords } from "@/sync/views/row-selectors";
import { ActionBar } from "@/ui/action-bar";
import { Badge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { InlineGroup } from "@/ui/inline-group";
import { KeyValueRow } from "@/ui/key-value-row";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";
import { DetailSkeleton } from "@/ui/skeleton";
import { Text } from "@/ui/text";

type RecordDetailProps = {
  id: string;
  /** Omitted in the detail pane, which has no back button. */
  onClose?: () => void;
};

export function RecordDetail({ id, onClose }: RecordDetailProps): ReactElement {
  const record = useAppSelector((state) => selectRecords(state).get(id));
  return (
    <Screen>
      <ScreenHeader navigation={onClose ? "back" : "none"} onNavigate={onClose} />
      {record ? <RecordCard key={id} record={record} /> : <MissingRecord />}
    </Screen>
  );
}

function RecordCard({ record }: { record: DirectoryRecord }): ReactElement {
  const { t } = useTranslation();
  const fields = Object.entries(record.fields).filter(([, value]) => value !== "");
  return (
    <>
      <ScreenBody>
        <InlineGroup>
          <Badge label={record.directoryName} />
        </InlineGroup>
        <Text role="heading" variant="title" selectable>
          {record.title}
        </Text>
        <View>
          {fields.map(([label, value]) => (
            <KeyValueRow key={label} label={label} value={value} />
          ))}
          {fields.length === 0 && <Text color="textSecondary">{t("directory.noFields")}</Text>}
        </View>
      </ScreenBody>
      <ActionBar>
        <Button
          isExpanded
          icon={SentIcon}
          label={t("directory.send")}
          onPress={() => router.navigate({ pathname: "/send", params: { recordIds: record.id } })}
        />
      </ActionBar>
    </>
  );
}

function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  if (!isLoaded) return <DetailSkeleton />;
  return (
    <EmptyState
      icon={FileNotFoundIcon}
      tone="neutral"
      title={t("directory.notFound")}
      message={t("directory.notFoundHint")}
      action={{ label: t("directory.open"), onPress: () => router.dismissTo("/directories") }}
    />
  );
}
