import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_MEGABYTES,
  type UploadConfig,
} from "@/services/files.service";
import { toApiError } from "@/services/http/apiError";
import { selectIsOnline } from "@/store/connectivity";
import { useAppSelector } from "@/store/hooks";
import { showToast } from "@/utils/toast";

export interface Upload {
  /** From 0 to 1 while an upload runs. */
  progress: number | undefined;
  errorMessage: string | undefined;
  /** Runs `sendData`, unless the phone is offline or `sizeBytes` is past the limit. */
  runUpload: (sendData: (config: UploadConfig) => Promise<void>, sizeBytes?: number) => void;
}

export function useUpload(): Upload {
  const { t } = useTranslation(["homework", "common", "errors"]);
  const isOnline = useAppSelector(selectIsOnline);
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportFailure(error: unknown): void {
    const message = t(`errors:${toApiError(error).code}`);
    if (isMounted.current) {
      setErrorMessage(message);
    } else {
      showToast("error", message);
    }
  }

  const runUpload: Upload["runUpload"] = (sendData, sizeBytes = 0) => {
    if (!isOnline) {
      setErrorMessage(t("common:offline"));
      return;
    }
    if (sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      setErrorMessage(t("files.tooLarge", { size: MAX_FILE_MEGABYTES }));
      return;
    }
    setErrorMessage(undefined);
    setProgress(0);
    // axios throttles progress events, so one can arrive after the response.
    const updateProgress = ({ progress: next = 0 }): void =>
      setProgress((current) => (current === undefined ? undefined : next));
    sendData({ onUploadProgress: updateProgress })
      .catch(reportFailure)
      .finally(() => setProgress(undefined));
  };

  return { progress, errorMessage, runUpload };
}
