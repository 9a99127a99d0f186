import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import AttachmentCard from "@/components/homework/AttachmentCard";
import FileRow from "@/components/homework/FileRow";
import UploadStatus from "@/components/homework/UploadStatus";
import { useAccount } from "@/context/SessionContext";
import { useDocumentPicker } from "@/hooks/homework/useDocumentPicker";
import type { Upload } from "@/hooks/homework/useUpload";
import { postFile } from "@/services/files.service";
import type { StoredFile } from "@/types/resources";

type AnnotatedFileFieldProps = {
  file: StoredFile | null;
  upload: Upload;
  onChange: (file: StoredFile | null) => void;
};

export default function AnnotatedFileField({
  file,
  upload,
  onChange,
}: AnnotatedFileFieldProps): ReactNode {
  const { t } = useTranslation("correction");
  const { http } = useAccount().session;
  const pickFile = useDocumentPicker((document) =>
    upload.runUpload(
      async (config) => onChange(await postFile(http, document, config)),
      document.sizeBytes,
    ),
  );
  if (file) {
    return (
      <AttachmentCard onRemove={() => onChange(null)}>
        <FileRow file={file} />
      </AttachmentCard>
    );
  }
  return (
    <>
      <UploadStatus upload={upload} />
      <Button
        label={t("attachFile")}
        icon="attach"
        variant="outline"
        isDisabled={upload.progress !== undefined}
        onPress={pickFile}
      />
    </>
  );
}
