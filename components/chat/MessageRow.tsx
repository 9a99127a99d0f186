import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Avatar from "@/components/common/Avatar";
import Icon from "@/components/common/Icon";
import StatusPill from "@/components/common/StatusPill";
import Touchable from "@/components/common/Touchable";
import { SPACING } from "@/constants/theme";
import { useAccount } from "@/context/SessionContext";
import { useAppSelector } from "@/store/hooks";
import type { Message } from "@/types/resources";

import MessageBubble from "./MessageBubble";
import OwnMessage from "./OwnMessage";

type MessageRowProps = { message: Message; onSelect: (message: Message) => void };

export default function MessageRow({ message, onSelect }: MessageRowProps): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const isOwn = message.authorId === useAccount().user.id;
  const isReported = useAppSelector((state) => state.chat.reportedMessageIds.includes(message.id));
  const isHidden = message.state === "hidden";
  const text = isHidden ? t(message.authorId ? "hidden" : "erased") : message.text;
  const time = format(message.createdAt, "H:mm");

  if (isOwn) {
    return (
      <OwnMessage text={text} variant={isHidden ? "hidden" : "sent"}>
        <AppText variant="caption" color="textMuted">{`${time} · ${t("sent")}`}</AppText>
        <Icon name="checkmark" size={14} color="primary" />
      </OwnMessage>
    );
  }

  const authorName = message.authorName ?? t("formerMember");
  const content = (
    <>
      <Avatar name={authorName} size={32} />
      <View style={styles.body}>
        <View style={styles.byline}>
          <AppText variant="pill" color="textSecondary">
            {authorName}
          </AppText>
          {message.isFromTeacher && <StatusPill label={t("common:roles.teacher")} tone="primary" />}
          <AppText variant="caption" color="textMuted">
            {time}
          </AppText>
          {isReported && <StatusPill label={t("reported")} tone="warning" icon="flag" />}
        </View>
        <MessageBubble text={text} variant={isHidden ? "hidden" : "received"} />
      </View>
    </>
  );
  return isHidden || isReported ? (
    <View style={styles.row}>{content}</View>
  ) : (
    <Touchable
      accessibilityHint={t("report.title")}
      onPress={() => onSelect(message)}
      onLongPress={() => onSelect(message)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: "90%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.sm,
    marginVertical: 5,
  },
  body: { flexShrink: 1, alignItems: "flex-start", gap: SPACING.xs },
  byline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
    paddingLeft: SPACING.xs,
  },
});
