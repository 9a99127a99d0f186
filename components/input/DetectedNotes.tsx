import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import KeyRow from "@/components/editor/KeyRow";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useNoteName } from "@/hooks/input/useNoteName";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Key } from "@/music/theory/key";

type DetectedNotesProps = {
  midiNumbers: readonly number[];
  spellingKey?: Key;
  onRemove: (midiNumber: number) => void;
};

export default function DetectedNotes({
  midiNumbers,
  spellingKey,
  onRemove,
}: DetectedNotesProps): ReactNode {
  const { t } = useTranslation("input");
  const styles = useStyles();
  const getNoteName = useNoteName(spellingKey);
  useAnnouncement(midiNumbers.map(getNoteName).join(", "));
  return (
    <KeyRow>
      {midiNumbers.map((midiNumber) => (
        <Touchable
          key={midiNumber}
          aria-label={t("piano.remove", { note: getNoteName(midiNumber) })}
          onPress={() => onRemove(midiNumber)}
          style={styles.note}
        >
          <AppText variant="label" color="primary" isCompact>
            {getNoteName(midiNumber)}
          </AppText>
          <Icon name="close" size={13} color="primary" />
        </Touchable>
      ))}
    </KeyRow>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    note: {
      height: MIN_TARGET_SIZE,
      flexDirection: "row",
      alignItems: "center",
      gap: 2,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.key,
      backgroundColor: colors.primarySubtle,
    },
  }),
);
