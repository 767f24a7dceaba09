import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { RadioRow } from "@/ui/choice-rows";
import { FormBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";

import { ALTERNATIVE_ENCODINGS, decodeText } from "../decode-text";

const SAMPLE_LENGTH = 120;

type EncodingChoiceProps = { bytes: Uint8Array; onChoose: (encoding: string) => void };

/** Starts at the first character outside ASCII, because that is where encodings differ. */
function getSample(text: string): string {
  const firstIndex = text.search(/\P{ASCII}/u);
  const startIndex = firstIndex < SAMPLE_LENGTH / 2 ? 0 : firstIndex;
  return text.slice(startIndex, startIndex + SAMPLE_LENGTH).replaceAll(/\s+/g, " ");
}

export function EncodingChoice({ bytes, onChoose }: EncodingChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormBody contentContainerStyle={styles.body}>
      <Text role="heading" variant="heading">
        {t("viewer.encoding.title")}
      </Text>
      <Text variant="small" color="textSecondary">
        {t("viewer.encoding.message")}
      </Text>
      <Card>
        {ALTERNATIVE_ENCODINGS.map((encoding) => {
          const text = decodeText(bytes, encoding);
          return (
            <RadioRow
              key={encoding}
              title={encoding}
              subtitle={text === null ? t("viewer.encoding.invalid") : getSample(text)}
              isChecked={false}
              isDisabled={text === null}
              onPress={() => onChoose(encoding)}
            />
          );
        })}
      </Card>
    </FormBody>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.md, paddingTop: spacing.lg } });
