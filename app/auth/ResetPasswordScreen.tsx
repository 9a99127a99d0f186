import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import IdentifierField from "@/components/auth/IdentifierField";
import NewPasswordField from "@/components/auth/NewPasswordField";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import FormTextField from "@/components/common/FormTextField";
import InlineNotice from "@/components/common/InlineNotice";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useSessionManager } from "@/context/SessionContext";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { RootScreenProps } from "@/types/navigation";

/** Redeems a reset code or a first activation code. */
export default function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<"ResetPassword">): ReactNode {
  const { t } = useTranslation(["auth", "errors"]);
  const manager = useSessionManager();
  const { identifier, isCodeSent } = route.params;
  const form = useForm({ defaultValues: { identifier, code: "", password: "" } });
  const { submitForm, isSubmitting, errorCode } = useFormSubmit(form, (values) =>
    manager.resetPassword(values),
  );

  return (
    <Screen background="surface">
      <AppBar title={t("reset.title")} isLarge={false} onBack={navigation.goBack} />
      <ScrollContent>
        {isCodeSent ? (
          <InlineNotice message={t("reset.codeSent")} tone="primary" icon="mail-outline" />
        ) : (
          <AppText color="textSecondary">{t("reset.hint")}</AppText>
        )}
        <IdentifierField
          control={form.control}
          name="identifier"
          onSubmitEditing={() => form.setFocus("code")}
        />
        <FormTextField
          control={form.control}
          name="code"
          rules={{ required: t("reset.codeRequired") }}
          label={t("reset.code")}
          icon="key-outline"
          placeholder="XXXX-XXXX-XXXX"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
        {errorCode && <InlineNotice message={t(`errors:${errorCode}`)} />}
        <Button label={t("reset.submit")} isLoading={isSubmitting} onPress={submitForm} />
      </ScrollContent>
    </Screen>
  );
}
