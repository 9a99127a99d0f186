import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement, ReactNode } from "react";
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { ThreadItem } from "@/hooks/useThreadMessages";
import type { Message } from "@/types/resources";

import MessageRow from "./MessageRow";
import UnsentMessageRow from "./UnsentMessageRow";

type MessageListProps = {
  items: readonly ThreadItem[];
  onSelect: (message: Message) => void;
  onReachOldest: () => void;
};

function isStoredMessage(item: ThreadItem | undefined): item is Message {
  return item !== undefined && "sequence" in item;
}

export default function MessageList({
  items,
  onSelect,
  onReachOldest,
}: MessageListProps): ReactNode {
  const styles = useStyles();
  const getDayLabel = useDayLabel();

  function renderItem({ item, index }: ListRenderItemInfo<ThreadItem>): ReactElement {
    if (!isStoredMessage(item)) {
      return <UnsentMessageRow message={item} />;
    }
    const olderItem = items[index + 1];
    const startsDay =
      !isStoredMessage(olderItem) || !isSameDay(olderItem.createdAt, item.createdAt);
    return (
      <View>
        {startsDay && (
          <View style={styles.day}>
            <View style={styles.rule} />
            <AppText variant="caption" color="textMuted">
              {getDayLabel(item.createdAt)}
            </AppText>
            <View style={styles.rule} />
          </View>
        )}
        <MessageRow message={item} onSelect={onSelect} />
      </View>
    );
  }

  return (
    <FlatList
      inverted
      data={items}
      keyExtractor={(item) => (isStoredMessage(item) ? item.id : item.clientId)}
      renderItem={renderItem}
      onEndReached={onReachOldest}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    content: {
      width: "100%",
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: "center",
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
    day: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      marginVertical: SPACING.md,
    },
    rule: { flex: 1, height: 1, backgroundColor: colors.border },
  }),
);
