import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import FormTextField from "@/components/common/FormTextField";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { MAX_TITLE_LENGTH } from "@/store/scores/scores";

type RenameFormProps = { title: string; onRename: (title: string) => void };

export default function RenameForm({ title, onRename }: RenameFormProps): ReactNode {
  const { t } = useTranslation("scores");
  const form = useForm({ defaultValues: { title } });
  const { submitForm } = useFormSubmit(form, async (values) => onRename(values.title.trim()));
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        rules={{ validate: (value) => value.trim() !== "" || t("titleRequired") }}
        label={t("title")}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t("save")} onPress={submitForm} />
    </>
  );
}
