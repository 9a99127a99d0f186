import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/common/FormTextField";

const MIN_PASSWORD_LENGTH = 10;

type NewPasswordFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  onSubmitEditing: () => void;
};

export default function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation("auth");
  const lengthRule = t("reset.passwordLength", { count: MIN_PASSWORD_LENGTH });
  return (
    <FormTextField
      {...props}
      rules={{
        validate: (value: string) => [...value].length >= MIN_PASSWORD_LENGTH || lengthRule,
      }}
      label={t("reset.newPassword")}
      hint={lengthRule}
      icon="lock-closed-outline"
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
