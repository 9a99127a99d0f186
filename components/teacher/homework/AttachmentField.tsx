import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import AttachmentCard from "@/components/homework/AttachmentCard";
import FileRow from "@/components/homework/FileRow";
import ScoreSummaryRow from "@/components/homework/ScoreSummaryRow";
import UploadStatus from "@/components/homework/UploadStatus";
import WorkPicker from "@/components/homework/WorkPicker";
import { useAccount } from "@/context/SessionContext";
import type { Upload } from "@/hooks/homework/useUpload";
import { postFile } from "@/services/files.service";
import type { Work } from "@/store/homework/submitWork";
import type { AssignmentDraft, HomeworkAttachment } from "@/store/homework/teacherDrafts.slice";

import AttachedScoreRow from "./AttachedScoreRow";

type AttachmentFieldProps = { control: Control<AssignmentDraft>; upload: Upload };

export default function AttachmentField({ control, upload }: AttachmentFieldProps): ReactNode {
  const { t } = useTranslation("homework");
  const { http } = useAccount().session;
  const { value: attachment, onChange } = useController({ control, name: "attachment" }).field;
  const [isPicking, setIsPicking] = useState(false);

  function attachWork(work: Work): void {
    setIsPicking(false);
    if (work.kind === "score") {
      onChange({ kind: "score", title: work.score.title, scoreId: work.scoreId });
      return;
    }
    const { document } = work;
    upload.runUpload(
      async (config) => onChange({ kind: "file", file: await postFile(http, document, config) }),
      document.sizeBytes,
    );
  }

  function renderAttachment(item: HomeworkAttachment): ReactNode {
    if (item.kind === "file") {
      return <FileRow file={item.file} />;
    }
    return item.scoreId ? (
      <AttachedScoreRow title={item.title} scoreId={item.scoreId} />
    ) : (
      <ScoreSummaryRow title={item.title} score={undefined} />
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t("assign.attachment")}
      </AppText>
      {attachment ? (
        <AttachmentCard onRemove={() => onChange(null)}>
          {renderAttachment(attachment)}
        </AttachmentCard>
      ) : (
        <>
          <UploadStatus upload={upload} />
          {upload.progress === undefined && (
            <Button
              label={t("work.attach")}
              icon="attach"
              variant="outline"
              onPress={() => setIsPicking(true)}
            />
          )}
        </>
      )}
      {isPicking && (
        <BottomSheet isVisible title={t("work.attach")} onClose={() => setIsPicking(false)}>
          <WorkPicker acceptsAnyFile onSelect={attachWork} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
