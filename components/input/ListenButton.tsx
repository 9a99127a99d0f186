import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import { createStyleHook } from "@/context/ThemeContext";
import type { MicrophoneState } from "@/hooks/input/useMicrophone";

type ListenButtonProps = { microphone: MicrophoneState };

export default function ListenButton({ microphone }: ListenButtonProps): ReactNode {
  const { t } = useTranslation("input");
  const styles = useStyles();
  const isListening = microphone.status === "listening";
  return (
    <Touchable
      aria-label={t(isListening ? "microphone.pause" : "microphone.resume")}
      onPress={() => microphone.setIsPaused(isListening)}
      style={[styles.button, isListening && styles.listening]}
    >
      <Icon
        name={isListening ? "mic" : "mic-off-outline"}
        size={24}
        color={isListening ? "onPrimary" : "textSecondary"}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    button: {
      width: 48,
      height: 48,
      borderRadius: 24,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.surfaceMuted,
    },
    listening: { backgroundColor: colors.primary, boxShadow: `0 0 0 4px ${colors.primarySubtle}` },
  }),
);
