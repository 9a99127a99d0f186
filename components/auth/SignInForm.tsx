import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "@/components/common/Button";
import FormTextField from "@/components/common/FormTextField";
import InlineNotice from "@/components/common/InlineNotice";
import { SPACING } from "@/constants/theme";
import { useSessionManager } from "@/context/SessionContext";
import { useFormSubmit } from "@/hooks/useFormSubmit";

import IdentifierField from "./IdentifierField";

type SignInFormProps = {
  onForgotPassword: (identifier: string) => void;
  onEnterCode: (identifier: string) => void;
};

export default function SignInForm({ onForgotPassword, onEnterCode }: SignInFormProps): ReactNode {
  const { t } = useTranslation(["auth", "errors"]);
  const manager = useSessionManager();
  const [signOutReason, setSignOutReason] = useState(() => {
    const state = manager.getState();
    return state.status === "signedOut" ? state.reason : undefined;
  });
  const form = useForm({ defaultValues: { identifier: "", password: "" } });
  const { submitForm, isSubmitting, errorCode } = useFormSubmit(form, (values) => {
    setSignOutReason(undefined);
    return manager.signIn(values);
  });
  const noticeCode = errorCode ?? signOutReason;

  return (
    <View style={styles.form}>
      <IdentifierField
        control={form.control}
        name="identifier"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={{ required: t("passwordRequired") }}
        label={t("password")}
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {noticeCode && <InlineNotice message={t(`errors:${noticeCode}`)} />}
      <View>
        <Button label={t("signIn.submit")} isLoading={isSubmitting} onPress={submitForm} />
        <View style={styles.links}>
          <Button
            label={t("forgot.title")}
            variant="plain"
            isCompact
            onPress={() => onForgotPassword(form.getValues("identifier"))}
          />
          <Button
            label={t("signIn.haveCode")}
            variant="plain"
            isCompact
            onPress={() => onEnterCode(form.getValues("identifier"))}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginTop: SPACING.xs,
  },
});
