import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import ActionBar from "@/components/common/ActionBar";
import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import ButtonRow from "@/components/common/ButtonRow";
import CardList from "@/components/common/CardList";
import IconButton from "@/components/common/IconButton";
import InlineNotice from "@/components/common/InlineNotice";
import OfflineBanner from "@/components/common/OfflineBanner";
import ScrollContent from "@/components/common/ScrollContent";
import Skeleton from "@/components/common/Skeleton";
import TextField from "@/components/common/TextField";
import FileRow from "@/components/homework/FileRow";
import SubmissionPill from "@/components/homework/SubmissionPill";
import { SPACING } from "@/constants/theme";
import { useCorrection } from "@/hooks/homework/useCorrection";
import { useReturnCorrection } from "@/hooks/homework/useReturnCorrection";
import { useUpload } from "@/hooks/homework/useUpload";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import { MAX_LONG_TEXT_LENGTH } from "@/services/homework.service";
import type { Submission } from "@/types/resources";
import { parseMark } from "@/utils/marks";

import AnnotatedFileField from "./AnnotatedFileField";
import MarkStepper from "./MarkStepper";
import ScoreCorrection from "./ScoreCorrection";

type CorrectionWorkspaceProps = {
  submission: Submission;
  /** The homework and the position in the queue. */
  subtitle: string;
  onClose: () => void;
  /** Undefined if no other submission awaits correction. */
  onOpenNext: (() => void) | undefined;
};

export default function CorrectionWorkspace({
  submission,
  subtitle,
  onClose,
  onOpenNext,
}: CorrectionWorkspaceProps): ReactNode {
  const { t } = useTranslation(["correction", "homework", "errors"]);
  const correction = useCorrection(submission);
  const { score, draft, updateDraft } = correction;
  const { returnCorrection, isReturning } = useReturnCorrection(submission, correction);
  const { isPlaying, cursor, playScore, stopPlayback } = useScorePlayback();
  const upload = useUpload();
  const markInput = useRef<TextInput>(null);
  const [isMarkRequired, setIsMarkRequired] = useState(false);
  const mark = parseMark(draft.markText);
  const isUploading = upload.progress !== undefined;
  const returnLabel = t(submission.status === "corrected" ? "update" : "return");

  function submitCorrection(onReturned: () => void): void {
    if (mark === undefined) {
      setIsMarkRequired(true);
      markInput.current?.focus();
      return;
    }
    returnCorrection(mark, onReturned);
  }

  if (correction.isImporting) {
    return (
      <>
        <AppBar title={submission.student.displayName} subtitle={subtitle} onBack={onClose} />
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      </>
    );
  }
  const fields = (
    <>
      <MarkStepper
        ref={markInput}
        text={draft.markText}
        hasError={mark === undefined && (isMarkRequired || draft.markText !== "")}
        onChange={(markText) => updateDraft({ markText })}
      />
      <TextField
        label={t("comment")}
        hint={correction.isDraftSaved ? t("draftSaved") : undefined}
        multiline
        maxLength={MAX_LONG_TEXT_LENGTH}
        value={draft.comment}
        onChangeText={(comment) => updateDraft({ comment })}
      />
      {(submission.file ?? draft.annotatedFile) && (
        <AnnotatedFileField
          file={draft.annotatedFile}
          upload={upload}
          onChange={(annotatedFile) => updateDraft({ annotatedFile })}
        />
      )}
    </>
  );
  return (
    <>
      <AppBar title={submission.student.displayName} subtitle={subtitle} onBack={onClose}>
        {submission.isLate && <SubmissionPill status="late" />}
        {score && (
          <IconButton
            icon={isPlaying ? "stop" : "play"}
            variant="tonal"
            label={t(isPlaying ? "homework:work.stop" : "homework:work.play")}
            onPress={() => (isPlaying ? stopPlayback() : playScore(score))}
          />
        )}
      </AppBar>
      <OfflineBanner hint={t("draftSaved")} />
      {correction.isResubmitted && (
        <View style={styles.notice}>
          <InlineNotice tone="warning" message={t("errors:submissionChanged")} />
        </View>
      )}
      {score ? (
        <ScoreCorrection score={score} correction={correction} cursor={cursor}>
          {fields}
        </ScoreCorrection>
      ) : (
        <ScrollContent>
          {submission.file ? (
            <CardList>
              <FileRow file={submission.file} />
            </CardList>
          ) : (
            <InlineNotice message={t("homework:work.unreadable")} />
          )}
          {fields}
        </ScrollContent>
      )}
      <ActionBar>
        <ButtonRow>
          {onOpenNext && (
            <Button
              label={returnLabel}
              variant="outline"
              isDisabled={isReturning || isUploading}
              onPress={() => submitCorrection(onClose)}
            />
          )}
          <Button
            label={onOpenNext ? t("returnAndNext") : returnLabel}
            icon="paper-plane-outline"
            isLoading={isReturning}
            isDisabled={isUploading}
            onPress={() => submitCorrection(onOpenNext ?? onClose)}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
