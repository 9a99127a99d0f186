import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ActionBar from "@/components/common/ActionBar";
import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import FormTextField from "@/components/common/FormTextField";
import IconButton from "@/components/common/IconButton";
import InlineNotice from "@/components/common/InlineNotice";
import OfflineBanner from "@/components/common/OfflineBanner";
import ScrollContent from "@/components/common/ScrollContent";
import { SPACING } from "@/constants/theme";
import { useAssignmentForm } from "@/hooks/homework/useAssignmentForm";
import { useUpload } from "@/hooks/homework/useUpload";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { MAX_LONG_TEXT_LENGTH } from "@/services/homework.service";
import { selectIsOnline } from "@/store/connectivity";
import { useAppSelector } from "@/store/hooks";
import { MAX_TITLE_LENGTH } from "@/store/scores/scores";
import type { Homework } from "@/types/resources";
import { showToast } from "@/utils/toast";

import AttachmentField from "./AttachmentField";
import DueField from "./DueField";
import RecipientsField from "./RecipientsField";

type AssignmentFormProps = {
  /** The homework to edit, and its recipients. */
  homework?: Homework;
  studentIds?: string[];
  onClose: () => void;
};

export default function AssignmentForm({
  homework,
  studentIds = [],
  onClose,
}: AssignmentFormProps): ReactNode {
  const { t } = useTranslation(["homework", "common", "errors"]);
  const isOnline = useAppSelector(selectIsOnline);
  const upload = useUpload();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { form, isDraftSaved, discardDraft, sendHomework } = useAssignmentForm(
    homework,
    studentIds,
  );
  const { control } = form;
  const { submitForm, isSubmitting, errorCode } = useFormSubmit(form, async (values) => {
    await sendHomework(values);
    showToast("success", t(homework ? "assign.saved" : "assign.sent"));
    onClose();
  });

  function confirmDiscard(): void {
    setIsDiscarding(false);
    discardDraft();
    onClose();
  }

  return (
    <>
      <AppBar
        title={t(homework ? "assign.editTitle" : "assign.title")}
        subtitle={isDraftSaved ? t("assign.draftSaved") : undefined}
        isLarge={false}
        onClose={onClose}
      >
        {isDraftSaved && (
          <IconButton
            icon="trash-outline"
            label={t("assign.discard")}
            onPress={() => setIsDiscarding(true)}
          />
        )}
      </AppBar>
      <OfflineBanner hint={t("offlineHint")} />
      <ScrollContent>
        <FormTextField
          control={control}
          name="title"
          rules={{ validate: (_, { title }) => title.trim() !== "" || t("assign.titleRequired") }}
          label={t("assign.titleField")}
          maxLength={MAX_TITLE_LENGTH}
        />
        <FormTextField
          control={control}
          name="instructions"
          rules={{
            validate: (_, { instructions }) =>
              instructions.trim() !== "" || t("assign.instructionsRequired"),
          }}
          label={t("instructions")}
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
        />
        <AttachmentField control={control} upload={upload} />
        <RecipientsField control={control} />
        <DueField control={control} />
      </ScrollContent>
      <ActionBar>
        <View style={styles.actions}>
          {errorCode && (
            <InlineNotice message={isOnline ? t(`errors:${errorCode}`) : t("common:offline")} />
          )}
          <Button
            label={t(homework ? "assign.save" : "assign.send")}
            icon="paper-plane-outline"
            isLoading={isSubmitting}
            isDisabled={upload.progress !== undefined}
            onPress={submitForm}
          />
        </View>
      </ActionBar>
      <ConfirmDialog
        isVisible={isDiscarding}
        title={t("assign.discardTitle")}
        confirmLabel={t("common:discard")}
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
