import { isAxiosError } from "axios";
import { useTranslation } from "react-i18next";

import { toApiError } from "@/services/http/apiError";
import { useAppDispatch } from "@/store/hooks";
import type { AppThunk } from "@/store/types";
import { showToast } from "@/utils/toast";

type RunTask = <Result>(task: AppThunk<Promise<Result>>) => Promise<Result | undefined>;

/** Returns a function that dispatches a score thunk. A failure is shown, and gives undefined. */
export function useScoreTask(): RunTask {
  const { t } = useTranslation(["common", "errors"]);
  const dispatch = useAppDispatch();
  return (task) =>
    dispatch(task).catch((error: unknown) => {
      const isNetworkFailure = isAxiosError(error);
      showToast(
        "error",
        isNetworkFailure ? t(`errors:${toApiError(error).code}`) : t("notices.writeFailed"),
      );
      return undefined;
    });
}
