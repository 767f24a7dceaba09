import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { useStoredValue } from "@/state/use-stored-value";
import { cacheLimitBytesValue, isPrefetchWifiOnlyValue } from "@/sync/files/file-settings";
import { Card } from "@/ui/card";
import { RadioRow } from "@/ui/choice-rows";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";
import { Section } from "@/ui/section";
import { useShowSnackbar } from "@/ui/snackbar";
import { SwitchRow } from "@/ui/switch-row";
import { Text } from "@/ui/text";

import { ClearCacheButton } from "./clear-cache-button";
import { StorageUsage } from "./storage-usage";
import { useFileErrorMessage } from "./use-file-error-message";

const LIMIT_OPTIONS_BYTES = [250, 500, 1024, 2048, 5120].map((megabytes) => megabytes * 1024 ** 2);

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { files } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const getFileErrorMessage = useFileErrorMessage();
  const limitBytes = useAppSelector(cacheLimitBytesValue.selectValue);
  const [isWifiOnly, setIsWifiOnly] = useStoredValue(isPrefetchWifiOnlyValue);

  /** Either setting can allow downloads that were held back. */
  function prefetchAfter(settingWrite: Promise<void>): void {
    settingWrite
      .then(files.prefetchFiles)
      .catch((error: unknown) => showSnackbar({ message: getFileErrorMessage(error) }));
  }

  return (
    <Screen>
      <ScreenHeader title={t("files.storage.title")} />
      <FormBody>
        <StorageUsage />
        <Section title={t("files.storage.automatic")}>
          <Card>
            <SwitchRow
              title={t("files.storage.wifiOnly")}
              subtitle={t("files.storage.wifiOnlyHint")}
              isOn={isWifiOnly}
              onChange={(isOn) => prefetchAfter(setIsWifiOnly(isOn))}
            />
          </Card>
        </Section>
        <Section title={t("files.storage.limit")}>
          <View role="radiogroup" aria-label={t("files.storage.limit")}>
            <Card>
              {LIMIT_OPTIONS_BYTES.map((optionBytes) => (
                <RadioRow
                  key={optionBytes}
                  title={formatFileSize(optionBytes)}
                  isChecked={optionBytes === limitBytes}
                  onPress={() => prefetchAfter(files.setCacheLimit(optionBytes))}
                />
              ))}
            </Card>
          </View>
          <Text variant="caption" color="textSecondary">
            {t("files.storage.limitHint")}
          </Text>
        </Section>
        <ClearCacheButton />
      </FormBody>
    </Screen>
  );
}
