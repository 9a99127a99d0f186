import { isAxiosError } from "axios";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import { useDevice } from "@/context/DeviceContext";
import { useAccount } from "@/context/SessionContext";
import { fetchFile } from "@/services/files.service";
import { toApiError } from "@/services/http/apiError";
import { selectIsOnline } from "@/store/connectivity";
import { useAppSelector } from "@/store/hooks";
import type { StoredFile } from "@/types/resources";
import { showToast } from "@/utils/toast";

import FileSummary from "./FileSummary";

type FileRowProps = { file: StoredFile };

/** A stored file, which opens in the system's viewer. */
export default function FileRow({ file }: FileRowProps): ReactNode {
  const { t } = useTranslation(["homework", "common", "errors"]);
  const { http } = useAccount().session;
  const { fileViewer } = useDevice();
  const isOnline = useAppSelector(selectIsOnline);
  const [isOpening, setIsOpening] = useState(false);

  function openFile(): void {
    if (!isOnline) {
      showToast("error", t("common:offline"));
      return;
    }
    setIsOpening(true);
    fetchFile(http, file.fileRef)
      .then((content) =>
        fileViewer.viewFile({ name: file.name, mimeType: file.mediaType, content }),
      )
      .catch((error: unknown) =>
        showToast(
          "error",
          isAxiosError(error) ? t(`errors:${toApiError(error).code}`) : t("files.openFailed"),
        ),
      )
      .finally(() => setIsOpening(false));
  }

  return (
    <Touchable disabled={isOpening} onPress={openFile}>
      <FileSummary
        file={file}
        trailing={
          isOpening ? (
            <ActivityIndicator aria-label={t("common:loading")} />
          ) : (
            <Icon name="open-outline" color="textMuted" />
          )
        }
      />
    </Touchable>
  );
}
