import { StatusBar } from "expo-status-bar";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SignOutButton from "@/components/settings/SignOutButton";
import { AccountContext } from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";

type RecoveryScreenProps = { onRestart: () => void };

export default function RecoveryScreen({ onRestart }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const isSignedIn = use(AccountContext) !== undefined;
  return (
    <Screen>
      <StatusBar style={isDark ? "light" : "dark"} />
      <AppBar title={t("appName")} />
      <ScrollContent>
        <EmptyState title={t("recovery.title")} hint={t("recovery.hint")}>
          <Button label={t("recovery.restart")} icon="refresh" onPress={onRestart} />
        </EmptyState>
        {isSignedIn && (
          <>
            <AppText variant="footnote" color="textMuted" isCentered>
              {t("recovery.signOutHint")}
            </AppText>
            <SignOutButton />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
