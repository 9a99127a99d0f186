import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { MIN_TARGET_SIZE, RADII } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { NoteInput } from "@/hooks/input/useNoteInput";
import { showToast } from "@/utils/toast";

import InputModeIcon from "./InputModeIcon";

type InputModeSwitchProps = { input: NoteInput };

/** Goes in a `KeyRow`, beside the voice selector. */
export default function InputModeSwitch({ input }: InputModeSwitchProps): ReactNode {
  const { t } = useTranslation("input");
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t("modeSwitch")}
      style={[styles.track, { flexGrow: input.modes.length }]}
    >
      {input.modes.map((mode) => {
        const isSelected = mode === input.mode;
        const color = isSelected ? "primary" : "textMuted";
        // An unavailable mode still takes a tap, to say why it cannot be selected.
        const isUnavailable = mode === "midi" && !input.midiDevice;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            aria-label={isUnavailable ? t("midi.connect") : t(`modes.${mode}`)}
            onPress={() =>
              isUnavailable ? showToast("error", t("midi.connect")) : input.setMode(mode)
            }
            style={[styles.mode, isSelected && styles.selected]}
          >
            <View style={isUnavailable && styles.unavailable}>
              <InputModeIcon mode={mode} color={color} />
            </View>
            <AppText variant="micro" color={color} isCompact>
              {t(`modes.${mode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceMuted,
    },
    mode: {
      flexGrow: 1,
      minWidth: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      gap: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
    },
    selected: {
      backgroundColor: colors.selectedSegment,
      boxShadow: `inset 0 0 0 2px ${colors.surfaceMuted}`,
    },
    unavailable: { opacity: 0.35 },
  }),
);
