import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import IdentifierField from "@/components/auth/IdentifierField";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import InlineNotice from "@/components/common/InlineNotice";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useSessionManager } from "@/context/SessionContext";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useLocale } from "@/hooks/useLocale";
import type { RootScreenProps } from "@/types/navigation";

export default function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<"ForgotPassword">): ReactNode {
  const { t } = useTranslation(["auth", "errors"]);
  const manager = useSessionManager();
  const { language } = useLocale();
  const form = useForm({ defaultValues: { identifier: route.params.identifier } });
  const { submitForm, isSubmitting, errorCode } = useFormSubmit(form, async ({ identifier }) => {
    await manager.requestResetCode({ identifier, language });
    navigation.navigate("ResetPassword", { identifier, isCodeSent: true });
  });

  return (
    <Screen background="surface">
      <AppBar title={t("forgot.title")} isLarge={false} onBack={navigation.goBack} />
      <ScrollContent>
        <AppText color="textSecondary">{t("forgot.hint")}</AppText>
        <IdentifierField control={form.control} name="identifier" onSubmitEditing={submitForm} />
        {errorCode && <InlineNotice message={t(`errors:${errorCode}`)} />}
        <Button
          label={t("forgot.submit")}
          icon="mail-outline"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
