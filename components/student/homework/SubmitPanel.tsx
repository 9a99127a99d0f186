import { isPast } from "date-fns/isPast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import InlineNotice from "@/components/common/InlineNotice";
import FileSummary from "@/components/homework/FileSummary";
import ScoreSummaryRow from "@/components/homework/ScoreSummaryRow";
import UploadStatus from "@/components/homework/UploadStatus";
import { useDevice } from "@/context/DeviceContext";
import { useUpload } from "@/hooks/homework/useUpload";
import { containsNotes } from "@/hooks/scores/useScoreExport";
import type { UploadConfig } from "@/services/files.service";
import { submitWork, type Work } from "@/store/homework/submitWork";
import { useAppDispatch } from "@/store/hooks";
import type { Homework } from "@/types/resources";
import { showToast } from "@/utils/toast";

type SubmitPanelProps = { homework: Homework; work: Work; onSubmitted: () => void };

/** Shows what is about to be handed in, and sends it. For use in a sheet. */
export default function SubmitPanel({ homework, work, onSubmitted }: SubmitPanelProps): ReactNode {
  const { t } = useTranslation(["homework", "scoreFiles"]);
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const upload = useUpload();
  const isEmpty = work.kind === "score" && !containsNotes(work.score);

  async function sendWork(config: UploadConfig): Promise<void> {
    await dispatch(submitWork(homework.id, work, config));
    haptics.playEffect("success");
    showToast("success", t("submit.done"));
    onSubmitted();
  }

  return (
    <>
      <CardList>
        {work.kind === "score" ? (
          <ScoreSummaryRow title={work.score.title} score={work.score} />
        ) : (
          <FileSummary file={work.document} />
        )}
      </CardList>
      {isEmpty && <InlineNotice message={t("scoreFiles:emptyScore")} />}
      {homework.submission && (
        <InlineNotice tone="info" icon="information-circle" message={t("submit.replaceWarning")} />
      )}
      {isPast(homework.dueAt) && (
        <InlineNotice tone="warning" icon="time" message={t("submit.lateWarning")} />
      )}
      <UploadStatus upload={upload} />
      <Button
        label={t("submit.confirm")}
        icon="paper-plane-outline"
        isDisabled={isEmpty}
        isLoading={upload.progress !== undefined}
        onPress={() =>
          upload.runUpload(sendWork, work.kind === "file" ? work.document.sizeBytes : 0)
        }
      />
    </>
  );
}
