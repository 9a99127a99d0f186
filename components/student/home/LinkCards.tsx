import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CountBadge from "@/components/common/CountBadge";
import { SPACING } from "@/constants/theme";
import { useOpenSchoolScreen } from "@/hooks/useOpenSchoolScreen";
import { selectUnreadCount } from "@/store/chat/chatSelectors";
import { useAppSelector } from "@/store/hooks";

import LinkCard from "./LinkCard";

export default function LinkCards(): ReactNode {
  const { t } = useTranslation(["home", "common", "chat"]);
  const navigation = useNavigation();
  const openSchoolScreen = useOpenSchoolScreen();
  const unreadCount = useAppSelector(selectUnreadCount);
  return (
    <View style={styles.cards}>
      <LinkCard
        label={t("links.editor")}
        icon="musical-notes-outline"
        onPress={() => navigation.navigate("Tabs", { screen: "ScoresTab" })}
      />
      <LinkCard
        label={t("common:tabs.exercises")}
        icon="checkbox-outline"
        onPress={() => navigation.navigate("Tabs", { screen: "ExercisesTab" })}
      />
      <LinkCard
        label={t("links.book")}
        icon="book-outline"
        onPress={() => openSchoolScreen({ screen: "Book" })}
      />
      <LinkCard
        label={t("links.chat")}
        icon="chatbubbles-outline"
        badge={<CountBadge count={unreadCount} label={t("chat:unread", { count: unreadCount })} />}
        onPress={() => openSchoolScreen({ screen: "Discussions" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { flexDirection: "row", gap: SPACING.sm } });
