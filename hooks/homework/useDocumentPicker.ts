import { useTranslation } from "react-i18next";

import { useDevice } from "@/context/DeviceContext";
import type { PickedDocument } from "@/services/device/documents/types";
import { showToast } from "@/utils/toast";

export const PDF_AND_PHOTO_TYPES = ["application/pdf", "image/*"];

/** Returns a function that opens the system's file picker. A failure is shown as a toast. */
export function useDocumentPicker(
  onPick: (document: PickedDocument) => void,
  mimeTypes?: readonly string[],
): () => void {
  const { t } = useTranslation("homework");
  const { documentPicker } = useDevice();
  return () => {
    documentPicker.pickDocument(mimeTypes).then(
      (document) => document && onPick(document),
      () => showToast("error", t("files.openFailed")),
    );
  };
}
