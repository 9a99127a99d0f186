import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "@/components/common/ActionBar";
import Button from "@/components/common/Button";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import { toApiError } from "@/services/http/apiError";
import { useSetCancellationMutation } from "@/services/timetable.service";
import type { ClassSession, SeriesScope } from "@/types/resources";
import { showToast } from "@/utils/toast";

import ScopePicker from "./ScopePicker";

type SessionActionsProps = { session: ClassSession };

/** What a session's teacher can do: cancel or restore it, and edit it. */
export default function SessionActions({ session }: SessionActionsProps): ReactNode {
  const { t } = useTranslation(["timetable", "common", "errors"]);
  const navigation = useNavigation();
  const [setCancellation, { isLoading }] = useSetCancellationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [scope, setScope] = useState<SeriesScope>("single");
  const action = session.isCancelled ? "restore" : "cancel";

  function toggleCancellation(): void {
    setIsConfirming(false);
    setCancellation({ id: session.id, isCancelled: !session.isCancelled, scope })
      .unwrap()
      .catch((error: unknown) => showToast("error", t(`errors:${toApiError(error).code}`)));
  }

  return (
    <>
      <ActionBar>
        <Button
          label={t(`${action}.action`)}
          variant={session.isCancelled ? "outline" : "danger"}
          isLoading={isLoading}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t("detail.edit")}
          icon="create-outline"
          onPress={() => navigation.navigate("SessionForm", { day: session.day, session })}
        />
      </ActionBar>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`${action}.title`)}
        message={t(`${action}.hint`)}
        confirmLabel={t("confirm")}
        cancelLabel={t("common:back")}
        isDestructive={!session.isCancelled}
        onConfirm={toggleCancellation}
        onCancel={() => setIsConfirming(false)}
      >
        {session.isWeekly && <ScopePicker value={scope} onChange={setScope} />}
      </ConfirmDialog>
    </>
  );
}
