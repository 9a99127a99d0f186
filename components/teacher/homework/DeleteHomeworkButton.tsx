import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import IconButton from "@/components/common/IconButton";
import { useDeleteHomeworkMutation } from "@/services/homework.service";
import { toApiError } from "@/services/http/apiError";
import type { Homework } from "@/types/resources";
import { showToast } from "@/utils/toast";

type DeleteHomeworkButtonProps = { homework: Homework; onDeleted: () => void };

export default function DeleteHomeworkButton({
  homework,
  onDeleted,
}: DeleteHomeworkButtonProps): ReactNode {
  const { t } = useTranslation(["homework", "errors"]);
  const [deleteHomework] = useDeleteHomeworkMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteHomework(homework.id)
      .unwrap()
      .then(onDeleted, (error: unknown) =>
        showToast("error", t(`errors:${toApiError(error).code}`)),
      );
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t("teacher.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("teacher.deleteTitle", { title: homework.title })}
        message={t("teacher.deleteMessage")}
        confirmLabel={t("teacher.deleteConfirm")}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
