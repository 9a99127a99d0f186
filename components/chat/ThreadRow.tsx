import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Avatar from "@/components/common/Avatar";
import CountBadge from "@/components/common/CountBadge";
import Touchable from "@/components/common/Touchable";
import { SPACING } from "@/constants/theme";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { Thread } from "@/types/resources";

type ThreadRowProps = { thread: Thread };

export default function ThreadRow({ thread }: ThreadRowProps): ReactNode {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const { id, classId, title, lastMessage, lastMessageAt, unreadCount } = thread;

  function formatPreview(): string {
    if (!lastMessage) {
      return t("noMessages");
    }
    const { state, authorName, text } = lastMessage;
    if (!authorName) {
      return t("erased");
    }
    return state === "hidden" ? t("hidden") : t("preview", { author: authorName, text });
  }

  return (
    <Touchable
      onPress={() => navigation.navigate("Thread", { id, classId, title })}
      style={styles.row}
    >
      <Avatar name={lastMessage?.authorName ?? title} size={38} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textMuted" numberOfLines={1}>
          {formatPreview()}
        </AppText>
      </View>
      <View style={styles.status}>
        <AppText variant="caption" color="textMuted">
          {isToday(lastMessageAt) ? format(lastMessageAt, "H:mm") : getDayLabel(lastMessageAt)}
        </AppText>
        <CountBadge count={unreadCount} label={t("unread", { count: unreadCount })} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  status: { alignItems: "flex-end", gap: 2 },
});
