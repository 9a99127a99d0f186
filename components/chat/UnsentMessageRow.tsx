import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import StatusPill from "@/components/common/StatusPill";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { removeRefusedMessage, type UnsentMessage } from "@/store/chat/chat.slice";
import { queueMessage } from "@/store/chat/chatWrites";
import { useAppDispatch } from "@/store/hooks";

import OwnMessage from "./OwnMessage";

type UnsentMessageRowProps = { message: UnsentMessage };

export default function UnsentMessageRow({ message }: UnsentMessageRowProps): ReactNode {
  const { t } = useTranslation(["chat", "common", "errors"]);
  const dispatch = useAppDispatch();
  const reason = message.errorCode && t(`errors:${message.errorCode}`);
  useAnnouncement(reason);

  if (!reason) {
    return (
      <OwnMessage text={message.text} variant="pending">
        <StatusPill label={t("pending")} tone="warning" icon="time-outline" />
      </OwnMessage>
    );
  }
  return (
    <OwnMessage text={message.text} variant="refused">
      <AppText variant="caption" color="danger" style={styles.reason}>
        {reason}
      </AppText>
      <Button
        label={t("common:discard")}
        variant="plain"
        isCompact
        onPress={() => dispatch(removeRefusedMessage(message.clientId))}
      />
      <Button
        label={t("common:retry")}
        variant="tonal"
        isCompact
        onPress={() => dispatch(queueMessage(message))}
      />
    </OwnMessage>
  );
}

const styles = StyleSheet.create({ reason: { width: "100%", textAlign: "right" } });
