import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import BrandHero from "@/components/auth/BrandHero";
import SignInForm from "@/components/auth/SignInForm";
import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import Screen from "@/components/common/Screen";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useBottomMargin } from "@/hooks/useBottomInset";
import type { RootScreenProps } from "@/types/navigation";

export default function SignInScreen({ navigation }: RootScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const paddingBottom = useBottomMargin() + SPACING.sm;
  return (
    <Screen background="surface" hasHero>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <BrandHero />
        <View style={[styles.sheet, { paddingBottom }]}>
          <View style={styles.content}>
            <View>
              <AppText role="heading" variant="title1">
                {t("signIn.title")}
              </AppText>
              <AppText color="textMuted">{t("signIn.hint")}</AppText>
            </View>
            <SignInForm
              onForgotPassword={(identifier) =>
                navigation.navigate("ForgotPassword", { identifier })
              }
              onEnterCode={(identifier) =>
                navigation.navigate("ResetPassword", { identifier, isCodeSent: false })
              }
            />
            <View style={styles.privacy}>
              <Icon name="shield-checkmark-outline" size={16} color="textMuted" />
              <AppText variant="caption" color="textMuted" style={styles.privacyText}>
                {t("privacy")}
              </AppText>
            </View>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    page: { flexGrow: 1 },
    sheet: {
      alignItems: "center",
      marginTop: -RADII.hero,
      padding: SPACING.xl,
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
      backgroundColor: colors.surface,
    },
    content: { width: "100%", maxWidth: 420, gap: SPACING.lg },
    privacy: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      marginTop: SPACING.lg,
    },
    privacyText: { flexShrink: 1 },
  }),
);
