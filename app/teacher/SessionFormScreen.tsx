import { type ReactNode, useEffect, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ActionBar from "@/components/common/ActionBar";
import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import DiscardGuard from "@/components/common/DiscardGuard";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SessionFields from "@/components/timetable/SessionFields";
import { useDevice } from "@/context/DeviceContext";
import { useAccount } from "@/context/SessionContext";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useCreateSessionsMutation, useUpdateSessionsMutation } from "@/services/timetable.service";
import type { RootScreenProps } from "@/types/navigation";
import { countWeeks, createFormValues } from "@/utils/sessionForm";
import { showToast } from "@/utils/toast";

export default function SessionFormScreen({
  navigation,
  route,
}: RootScreenProps<"SessionForm">): ReactNode {
  const { t } = useTranslation(["timetable", "errors"]);
  const { day, session } = route.params;
  const firstClassId = useAccount().user.classes[0]?.id ?? "";
  const [requestId] = useState(useDevice().createId);
  const [isSaved, setIsSaved] = useState(false);
  const [createSessions] = useCreateSessionsMutation();
  const [updateSessions] = useUpdateSessionsMutation();
  const form = useForm({ defaultValues: createFormValues(day, firstClassId, session) });
  const { isDirty } = useFormState({ control: form.control });

  const { submitForm, isSubmitting, errorCode } = useFormSubmit(form, async (values) => {
    const { frequency, lastDay, scope, ...fields } = values;
    if (session) {
      await updateSessions({ ...fields, id: session.id, scope }).unwrap();
    } else {
      const weekCount = frequency === "weekly" ? countWeeks(fields.day, lastDay) : 1;
      await createSessions({ ...fields, requestId, weekCount }).unwrap();
    }
    showToast("success", t("form.saved"));
    setIsSaved(true);
  });

  // The screen closes one render after the save, once `DiscardGuard` has released it.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  useEffect(() => {
    if (errorCode) {
      showToast("error", t(`errors:${errorCode}`));
    }
  }, [errorCode, t]);

  return (
    <Screen>
      <AppBar
        title={t(session ? "form.editTitle" : "form.createTitle")}
        isLarge={false}
        onClose={navigation.goBack}
      />
      <ScrollContent>
        <SessionFields control={form.control} editedSession={session} />
      </ScrollContent>
      <ActionBar>
        <Button label={t("form.save")} isLoading={isSubmitting} onPress={submitForm} />
      </ActionBar>
      <DiscardGuard hasChanges={isDirty && !isSaved} />
    </Screen>
  );
}
