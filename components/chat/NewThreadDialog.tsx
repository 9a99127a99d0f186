import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import FormTextField from "@/components/common/FormTextField";
import InlineNotice from "@/components/common/InlineNotice";
import RadioRow from "@/components/common/RadioRow";
import { useDevice } from "@/context/DeviceContext";
import { useAccount } from "@/context/SessionContext";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { getItem } from "@/music/arrays";
import { useCreateThreadMutation } from "@/services/chat.service";
import type { Schemas } from "@/types/resources";

const MAX_TITLE_LENGTH = 120;

type NewThreadDialogProps = {
  onCreated: (thread: Schemas["ThreadCreate"]) => void;
  onCancel: () => void;
};

export default function NewThreadDialog({ onCreated, onCancel }: NewThreadDialogProps): ReactNode {
  const { t } = useTranslation(["chat", "errors"]);
  const { classes } = useAccount().user;
  const [id] = useState(useDevice().createId);
  const [classId, setClassId] = useState(() => getItem(classes, 0).id);
  const [createThread] = useCreateThreadMutation();
  const form = useForm({ defaultValues: { title: "" } });
  const { submitForm, errorCode } = useFormSubmit(form, async ({ title }) => {
    await createThread({ id, classId, title }).unwrap();
    onCreated({ id, classId, title });
  });

  return (
    <ConfirmDialog
      isVisible
      title={t("create.title")}
      confirmLabel={t("create.confirm")}
      onConfirm={submitForm}
      onCancel={onCancel}
    >
      <FormTextField
        control={form.control}
        name="title"
        rules={{ validate: (value) => value.trim() !== "" || t("create.subjectRequired") }}
        label={t("create.subject")}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        onSubmitEditing={submitForm}
      />
      {classes.length > 1 && (
        <CardList>
          {classes.map((item) => (
            <RadioRow
              key={item.id}
              title={item.name}
              isSelected={item.id === classId}
              onSelect={() => setClassId(item.id)}
            />
          ))}
        </CardList>
      )}
      {errorCode && <InlineNotice message={t(`errors:${errorCode}`)} />}
    </ConfirmDialog>
  );
}
