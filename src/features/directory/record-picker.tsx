import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { FullScreenModal } from "@/ui/full-screen-modal";
import { SearchBar } from "@/ui/search-bar";

import { RecordList } from "./record-list";

type RecordPickerProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Null offers every directory. */
  directoryName: string | null;
  onChoose: (recordId: string) => void;
};

/** Closes itself once the user has chosen one record. */
export function RecordPicker({
  directoryName,
  onChoose,
  ...modalProps
}: RecordPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  function closePicker(): void {
    setQuery("");
    modalProps.onClose();
  }

  return (
    <FullScreenModal {...modalProps} onClose={closePicker}>
      <SearchBar label={t("directory.search")} value={query} onChangeText={setQuery} />
      <RecordList
        directoryName={directoryName}
        query={query}
        onPress={(id) => {
          closePicker();
          onChoose(id);
        }}
      />
    </FullScreenModal>
  );
}
