import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import { queueReport } from "@/store/chat/chatWrites";
import { useAppDispatch } from "@/store/hooks";
import type { Message } from "@/types/resources";

import MessageBubble from "./MessageBubble";

type ReportDialogProps = { message: Message; onClose: () => void };

export default function ReportDialog({ message, onClose }: ReportDialogProps): ReactNode {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();

  function reportMessage(): void {
    dispatch(queueReport(message.id));
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t("report.title")}
      message={t("report.hint")}
      confirmLabel={t("report.confirm")}
      isDestructive
      onConfirm={reportMessage}
      onCancel={onClose}
    >
      <MessageBubble text={message.text} variant="hidden" />
    </ConfirmDialog>
  );
}
