import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import MessageBubble from "./MessageBubble";

type OwnMessageProps = ComponentProps<typeof MessageBubble> & { children: ReactNode };

/** A bubble on the right, with its status below. */
export default function OwnMessage({ children, ...bubbleProps }: OwnMessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <MessageBubble {...bubbleProps} />
      <View style={styles.status}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    maxWidth: "82%",
    alignSelf: "flex-end",
    alignItems: "flex-end",
    gap: SPACING.xs,
    marginVertical: 5,
  },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
  },
});
