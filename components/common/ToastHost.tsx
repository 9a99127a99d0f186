import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { APP_BAR_HEIGHT, SPACING, TAB_BAR_HEIGHT } from "@/constants/theme";
import { useBottomMargin } from "@/hooks/useBottomInset";
import { useAppSelector } from "@/store/hooks";
import type { Notice } from "@/store/notices.slice";
import { showToast } from "@/utils/toast";

import ToastMessage from "./ToastMessage";

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => text1 && <ToastMessage type="success" message={text1} />,
  error: ({ text1 }) => text1 && <ToastMessage type="error" message={text1} />,
};

/** The one toast of the app. It also shows the notices that background work posts. */
export default function ToastHost(): ReactNode {
  const { t } = useTranslation(["common", "errors"]);
  const notice = useAppSelector((state) => state.notices.latest);
  const showNotice = useEffectEvent(({ messageKey, errorCode }: Notice) => {
    const message = t(`notices.${messageKey}`);
    showToast("error", errorCode ? `${message} ${t(`errors:${errorCode}`)}` : message);
  });
  useEffect(() => {
    if (notice) {
      showNotice(notice);
    }
  }, [notice]);

  const topOffset = useSafeAreaInsets().top + APP_BAR_HEIGHT + SPACING.xs;
  const bottomOffset = useBottomMargin() + TAB_BAR_HEIGHT + SPACING.md;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} bottomOffset={bottomOffset} />;
}
