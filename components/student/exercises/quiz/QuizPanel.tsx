import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import SegmentedControl from "@/components/common/SegmentedControl";
import InputPanel from "@/components/editor/InputPanel";
import type { QuizEntry } from "@/hooks/exercises/useQuizEntry";
import type { Exercise } from "@/types/resources";

import ChoiceGrid from "./ChoiceGrid";
import NoteResponsePanel from "./NoteResponsePanel";

type QuizPanelProps = { entry: QuizEntry; inputModes: Exercise["inputModes"] };

export default function QuizPanel({ entry, inputModes }: QuizPanelProps): ReactNode {
  const { t } = useTranslation("quiz");
  const acceptsChoices = inputModes.includes("multipleChoice");
  const acceptsNotes = inputModes.some((mode) => mode !== "multipleChoice");
  const [answerKind, setAnswerKind] = useState(acceptsChoices ? "choice" : "notes");
  const notesLabel = t(inputModes.includes("voice") ? "byNotesOrVoice" : "byNotes");
  return (
    <InputPanel>
      {acceptsChoices && acceptsNotes && (
        <SegmentedControl
          label={t("answerWith")}
          options={[
            { value: "choice", label: t("byName") },
            { value: "notes", label: notesLabel },
          ]}
          value={answerKind}
          onChange={setAnswerKind}
        />
      )}
      {answerKind === "choice" ? (
        <ChoiceGrid entry={entry} />
      ) : (
        <NoteResponsePanel entry={entry} inputModes={inputModes} />
      )}
    </InputPanel>
  );
}
