import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import type { SaveStatus } from "@/hooks/editor/useAutosave";

type UnsavedGuardProps = { saveStatus: SaveStatus; onSave: () => Promise<boolean> };

/** Saves before the screen closes. If that fails, it asks before the edits are discarded. */
export default function UnsavedGuard({ saveStatus, onSave }: UnsavedGuardProps): ReactNode {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(saveStatus !== "saved", ({ data: { action } }) => {
    void onSave().then((isSaved) =>
      isSaved ? navigation.dispatch(action) : setBlockedAction(action),
    );
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title={t("unsaved.title")}
      message={t("unsaved.hint")}
      confirmLabel={t("unsaved.leave")}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
