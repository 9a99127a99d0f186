import { useTranslation } from "react-i18next";

import { useDevice } from "@/context/DeviceContext";
import { getFindingKey } from "@/music/annotations/model";
import { useSaveCorrectionMutation } from "@/services/homework.service";
import { toApiError } from "@/services/http/apiError";
import { selectIsOnline } from "@/store/connectivity";
import { deleteCorrectionDraft } from "@/store/homework/teacherDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Schemas, Submission } from "@/types/resources";
import { showToast } from "@/utils/toast";

import type { Correction } from "./useCorrection";

interface CorrectionReturn {
  /** Calls `onReturned` once the server has the correction. A failure keeps the draft. */
  returnCorrection: (mark: number, onReturned: () => void) => void;
  isReturning: boolean;
}

export function useReturnCorrection(
  submission: Submission,
  { draft, findings }: Correction,
): CorrectionReturn {
  const { t } = useTranslation(["correction", "common", "errors"]);
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const isOnline = useAppSelector(selectIsOnline);
  const [saveCorrection, { isLoading }] = useSaveCorrectionMutation();

  async function sendCorrection(mark: number): Promise<void> {
    const acceptedFindings = findings.filter(
      (finding) => draft.decisions[getFindingKey(finding)] === "accepted",
    );
    await saveCorrection({
      id: submission.id,
      version: submission.version,
      mark,
      comment: draft.comment.trim(),
      annotations: [...(acceptedFindings as Schemas["FindingAnnotation"][]), ...draft.annotations],
      annotatedRef: draft.annotatedFile?.fileRef,
    }).unwrap();
    dispatch(deleteCorrectionDraft(submission.id));
    haptics.playEffect("success");
    showToast("success", t("returned", { name: submission.student.displayName }));
  }

  return {
    returnCorrection(mark, onReturned) {
      sendCorrection(mark).then(onReturned, (error: unknown) =>
        showToast("error", isOnline ? t(`errors:${toApiError(error).code}`) : t("common:offline")),
      );
    },
    isReturning: isLoading,
  };
}
