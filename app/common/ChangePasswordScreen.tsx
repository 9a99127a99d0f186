import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import NewPasswordField from "@/components/auth/NewPasswordField";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import FormTextField from "@/components/common/FormTextField";
import InlineNotice from "@/components/common/InlineNotice";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useAccount } from "@/context/SessionContext";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { postPasswordChange } from "@/services/auth.service";
import type { SchoolScreenProps } from "@/types/navigation";
import { showToast } from "@/utils/toast";

export default function ChangePasswordScreen({
  navigation,
}: SchoolScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation(["settings", "errors"]);
  const { session } = useAccount();
  const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } });
  const { submitForm, isSubmitting, errorCode } = useFormSubmit(form, async (values) => {
    await postPasswordChange(session.http, values);
    showToast("success", t("password.changed"));
    navigation.popTo("Settings");
  });

  return (
    <Screen>
      <AppBar title={t("password.title")} isLarge={false} onBack={navigation.goBack} />
      <OfflineBanner hint={t("password.offlineHint")} />
      <ScrollContent>
        <AppText color="textSecondary">{t("password.hint")}</AppText>
        <FormTextField
          control={form.control}
          name="currentPassword"
          rules={{ required: t("password.currentRequired") }}
          label={t("password.current")}
          icon="key-outline"
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
        {errorCode && <InlineNotice message={t(`errors:${errorCode}`)} />}
        <Button label={t("password.submit")} isLoading={isSubmitting} onPress={submitForm} />
      </ScrollContent>
    </Screen>
  );
}
