import { addWeeks } from "date-fns/addWeeks";
import { setHours } from "date-fns/setHours";
import { startOfToday } from "date-fns/startOfToday";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useDevice } from "@/context/DeviceContext";
import { useAccount } from "@/context/SessionContext";
import { exportMusicXmlInSteps } from "@/music/formats/musicxml/exportMusicXml";
import { useSaveHomeworkMutation } from "@/services/homework.service";
import {
  type AssignmentDraft,
  deleteAssignmentDraft,
  type HomeworkAttachment,
  saveAssignmentDraft,
} from "@/store/homework/teacherDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { openScore } from "@/store/scores/scores";
import type { AppThunk } from "@/store/types";
import type { Homework, Schemas } from "@/types/resources";
import { runInSlices } from "@/utils/runInSlices";

const DEFAULT_DUE_HOUR = 18;

interface AssignmentFormState {
  form: UseFormReturn<AssignmentDraft>;
  isDraftSaved: boolean;
  discardDraft: () => void;
  sendHomework: (values: AssignmentDraft) => Promise<void>;
}

/** The form that assigns homework or edits `homework`. Each change is saved on the phone. */
export function useAssignmentForm(
  homework: Homework | undefined,
  studentIds: string[],
): AssignmentFormState {
  const dispatch = useAppDispatch();
  const { classes } = useAccount().user;
  const [saveHomework] = useSaveHomeworkMutation();
  const [newId] = useState(useDevice().createId);
  const key = homework?.id ?? "new";
  const savedDraft = useAppSelector((state) => state.teacherDrafts.assignments[key]);
  const onlyClass = classes.length === 1 ? classes[0] : undefined;
  const form = useForm<AssignmentDraft>({
    defaultValues: savedDraft ?? {
      title: homework?.title ?? "",
      instructions: homework?.instructions ?? "",
      attachment: getAttachment(homework),
      audience: (homework?.isForWholeClass ?? classes.length > 0) ? "wholeClass" : "chosenStudents",
      classId: (homework?.schoolClass ?? onlyClass)?.id ?? null,
      studentIds,
      dueAt:
        homework?.dueAt ?? setHours(addWeeks(startOfToday(), 1), DEFAULT_DUE_HOUR).toISOString(),
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The store freezes what it receives, and the form mutates its values.
        callback: ({ values }) =>
          dispatch(saveAssignmentDraft({ key, draft: structuredClone(values) })),
      }),
    [dispatch, form, key],
  );

  function discardDraft(): void {
    dispatch(deleteAssignmentDraft(key));
  }

  async function sendHomework(values: AssignmentDraft): Promise<void> {
    const { title, instructions, dueAt, audience, attachment } = values;
    await saveHomework({
      id: homework?.id ?? newId,
      title,
      instructions: instructions.trim(),
      dueAt,
      ...(audience === "wholeClass"
        ? { classId: values.classId }
        : { studentIds: values.studentIds }),
      attachmentRef: attachment?.kind === "file" ? attachment.file.fileRef : null,
      score: await dispatch(exportAttachedScore(attachment)),
    }).unwrap();
    discardDraft();
  }

  return { form, isDraftSaved: savedDraft !== undefined, discardDraft, sendHomework };
}

function getAttachment(homework: Homework | undefined): HomeworkAttachment | null {
  if (homework?.scoreTitle) {
    return { kind: "score", title: homework.scoreTitle };
  }
  return homework?.attachment ? { kind: "file", file: homework.attachment } : null;
}

/** Resolves to undefined to keep the homework's score, and to null for no score. */
function exportAttachedScore(
  attachment: HomeworkAttachment | null,
): AppThunk<Promise<Schemas["HomeworkSave"]["score"]>> {
  return async (dispatch) => {
    if (attachment?.kind !== "score") {
      return null;
    }
    if (!attachment.scoreId) {
      return undefined;
    }
    const { score } = await dispatch(openScore(attachment.scoreId));
    return { title: attachment.title, content: await runInSlices(exportMusicXmlInSteps(score)) };
  };
}
