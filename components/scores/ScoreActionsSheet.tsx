import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import BottomSheet from "@/components/common/BottomSheet";
import CardList from "@/components/common/CardList";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import InlineNotice from "@/components/common/InlineNotice";
import { useScoreTask } from "@/hooks/scores/useScoreTask";
import { deleteScore, duplicateScore, renameScore } from "@/store/scores/scores";
import type { ScoreRecord } from "@/store/scores/scores.slice";
import type { AppThunk } from "@/store/types";

import MenuRow from "./MenuRow";
import RenameForm from "./RenameForm";

type ScoreActionsSheetProps = { record: ScoreRecord; onClose: () => void };

export default function ScoreActionsSheet({ record, onClose }: ScoreActionsSheetProps): ReactNode {
  const { t } = useTranslation("scores");
  const runTask = useScoreTask();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const { id, title } = record;

  function closeAndRun(task: AppThunk<Promise<unknown>>): void {
    onClose();
    void runTask(task);
  }

  return (
    <BottomSheet isVisible title={step === "rename" ? t("rename") : title} onClose={onClose}>
      {record.isConflictCopy && <InlineNotice tone="warning" message={t("conflictHint")} />}
      {step === "rename" ? (
        <RenameForm title={title} onRename={(newTitle) => closeAndRun(renameScore(id, newTitle))} />
      ) : (
        <CardList>
          <MenuRow title={t("rename")} icon="pencil-outline" onPress={() => setStep("rename")} />
          <MenuRow
            title={t("duplicate")}
            icon="copy-outline"
            onPress={() => closeAndRun(duplicateScore(id, t("copyTitle", { title })))}
          />
          <MenuRow
            title={t("delete")}
            icon="trash-outline"
            tone="danger"
            onPress={() => setStep("delete")}
          />
        </CardList>
      )}
      <ConfirmDialog
        isVisible={step === "delete"}
        title={t("deleteTitle", { title })}
        message={t("deleteHint")}
        confirmLabel={t("delete")}
        isDestructive
        onConfirm={() => closeAndRun(deleteScore(id))}
        onCancel={() => setStep("menu")}
      />
    </BottomSheet>
  );
}
