import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "./ConfirmDialog";

type DiscardGuardProps = { hasChanges: boolean };

/** Asks before a screen with unsaved changes closes. */
export default function DiscardGuard({ hasChanges }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title={t("discardChanges")}
      confirmLabel={t("discard")}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
