import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import TextField from "@/components/common/TextField";

const MAX_REMARK_LENGTH = 500;

type RemarkDialogProps = {
  initialText: string;
  onSave: (text: string) => void;
  onCancel: () => void;
};

export default function RemarkDialog({
  initialText,
  onSave,
  onCancel,
}: RemarkDialogProps): ReactNode {
  const { t } = useTranslation(["correction", "common"]);
  const [text, setText] = useState(initialText);
  return (
    <ConfirmDialog
      isVisible
      title={t("remarkTitle")}
      confirmLabel={t("common:done")}
      onConfirm={() => onSave(text.trim())}
      onCancel={onCancel}
    >
      <TextField
        label={t("remark")}
        multiline
        autoFocus
        maxLength={MAX_REMARK_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </ConfirmDialog>
  );
}
