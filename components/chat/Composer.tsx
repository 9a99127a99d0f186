import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import IconButton from "@/components/common/IconButton";
import InlineNotice from "@/components/common/InlineNotice";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { TEXT_STYLES } from "@/constants/typography";
import { useDevice } from "@/context/DeviceContext";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { useBottomMargin } from "@/hooks/useBottomInset";
import { setDraft } from "@/store/chat/chat.slice";
import { queueMessage } from "@/store/chat/chatWrites";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

const MAX_MESSAGE_LENGTH = 2_000;

type ComposerProps = { threadId: string };

export default function Composer({ threadId }: ComposerProps): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const dispatch = useAppDispatch();
  const { createId } = useDevice();
  const draft = useAppSelector((state) => state.chat.draftsByThreadId[threadId] ?? "");
  const text = draft.trim();
  const excessCount = [...text].length - MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    dispatch(queueMessage({ threadId, text, clientId: createId() }));
    dispatch(setDraft({ threadId, text: "" }));
  }

  return (
    <View style={[styles.bar, { paddingBottom: useBottomMargin() }]}>
      {excessCount > 0 && <InlineNotice message={t("tooLong", { count: excessCount })} />}
      <View style={styles.row}>
        <TextInput
          aria-label={t("write")}
          placeholder={t("write")}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? "dark" : "light"}
          multiline
          value={draft}
          onChangeText={(value) => dispatch(setDraft({ threadId, text: value }))}
          style={[styles.input, draft === "" && styles.emptyInput]}
        />
        <IconButton
          icon="arrow-up"
          label={t("send")}
          variant="tonal"
          isDisabled={text === "" || excessCount > 0}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    bar: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
    input: {
      ...TEXT_STYLES.body,
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      maxHeight: 124,
      paddingHorizontal: SPACING.md,
      paddingVertical: 11,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: RADII.control,
      color: colors.textPrimary,
    },
    emptyInput: { height: MIN_TARGET_SIZE },
  }),
);
