import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import InlineNotice from "@/components/common/InlineNotice";
import ProgressBar from "@/components/common/ProgressBar";
import type { Upload } from "@/hooks/homework/useUpload";

type UploadStatusProps = { upload: Upload };

export default function UploadStatus({
  upload: { progress, errorMessage },
}: UploadStatusProps): ReactNode {
  const { t } = useTranslation("homework");
  if (progress === undefined) {
    return errorMessage ? <InlineNotice message={errorMessage} /> : null;
  }
  const label = t("files.uploading", { percent: Math.round(100 * progress) });
  return (
    <Card>
      <AppText variant="footnote" color="textMuted">
        {label}
      </AppText>
      <ProgressBar label={label} ratio={progress} />
    </Card>
  );
}
