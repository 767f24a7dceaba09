import Share08Icon from "@hugeicons/core-free-icons/Share08Icon";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Signature } from "@/api/generated/types.gen";
import { createNamedCopy } from "@/features/files/create-named-copy";
import { useFileErrorMessage } from "@/features/files/use-file-error-message";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import type { LocalVersion } from "@/sync/views/local-rows";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { ErrorText } from "@/ui/field";

const FILE_KINDS = ["document", "signature"] as const;

type FileKind = (typeof FILE_KINDS)[number];
type ShareButtonsProps = { version: LocalVersion; signature: Signature };

/** A third party needs both files: the signed version and its `.sig`. */
export function ShareButtons({ version, signature }: ShareButtonsProps): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { files, externalApps } = useAdapters();
  const getFileErrorMessage = useFileErrorMessage();
  const signatureFile = {
    ...signature.file,
    fileName: `${version.fileName}.sig`,
    mime: "application/pkcs7-signature",
  };

  /** Resolves with the reason for a failure, or null. */
  async function shareFile(kind: FileKind): Promise<string | null> {
    const file = kind === "document" ? version : signatureFile;
    try {
      const outcome = await client.files.downloadFiles([file]);
      if (outcome === "paused") return null;
      if (outcome !== "stored") return t(`files.failure.${outcome}`);
      await externalApps.shareFile(await createNamedCopy(files, file));
      return null;
    } catch (error) {
      return getFileErrorMessage(error, t("signing.share.failed"));
    }
  }

  const sharing = useMutation({ mutationFn: shareFile });
  return (
    <View style={styles.footer}>
      {typeof sharing.data === "string" && <ErrorText message={sharing.data} />}
      <View style={styles.buttons}>
        {FILE_KINDS.map((kind) => (
          <Button
            key={kind}
            isExpanded
            variant="tonal"
            icon={Share08Icon}
            label={t(`signing.share.${kind}`)}
            accessibilityLabel={t(`signing.share.${kind}Label`)}
            isLoading={sharing.isPending && sharing.variables === kind}
            onPress={() => sharing.mutate(kind)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
