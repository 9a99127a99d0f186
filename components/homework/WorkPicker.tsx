import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import SectionHeader from "@/components/common/SectionHeader";
import MenuRow from "@/components/scores/MenuRow";
import ScorePicker from "@/components/scores/ScorePicker";
import { PDF_AND_PHOTO_TYPES, useDocumentPicker } from "@/hooks/homework/useDocumentPicker";
import type { Work } from "@/store/homework/submitWork";

type WorkPickerProps = { acceptsAnyFile?: boolean; onSelect: (work: Work) => void };

/** A file or one of the user's scores, for use in a sheet. */
export default function WorkPicker({ acceptsAnyFile, onSelect }: WorkPickerProps): ReactNode {
  const { t } = useTranslation("homework");
  const pickFile = useDocumentPicker(
    (document) => onSelect({ kind: "file", document }),
    acceptsAnyFile ? undefined : PDF_AND_PHOTO_TYPES,
  );
  return (
    <>
      <CardList>
        <MenuRow
          title={t(acceptsAnyFile ? "files.chooseAny" : "files.choose")}
          icon="document-attach-outline"
          tone="info"
          onPress={pickFile}
        />
      </CardList>
      <SectionHeader title={t("files.myScores")} />
      <ScorePicker onSelect={(score, scoreId) => onSelect({ kind: "score", score, scoreId })} />
    </>
  );
}
