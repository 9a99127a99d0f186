import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/common/FormTextField";

type IdentifierFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  onSubmitEditing: () => void;
};

export default function IdentifierField<Values extends FieldValues>(
  props: IdentifierFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      {...props}
      rules={{ validate: (value: string) => value.trim() !== "" || t("identifierRequired") }}
      label={t("identifier")}
      icon="person-outline"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
    />
  );
}
