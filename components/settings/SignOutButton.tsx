import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import { useSessionManager } from "@/context/SessionContext";
import { useAppSelector } from "@/store/hooks";
import { selectUnsentCount } from "@/store/signOut";

export default function SignOutButton(): ReactNode {
  const { t } = useTranslation("settings");
  const manager = useSessionManager();
  const unsentCount = useAppSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    setIsConfirming(false);
    void manager.signOut();
  }

  return (
    <>
      <Button
        label={t("signOut")}
        icon="log-out-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("signOutTitle")}
        message={unsentCount > 0 ? t("signOutUnsent", { count: unsentCount }) : t("signOutHint")}
        confirmLabel={t("signOut")}
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
