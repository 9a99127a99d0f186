import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import IconTile from "@/components/common/IconTile";
import { SPACING } from "@/constants/theme";
import { useDevice } from "@/context/DeviceContext";
import type { NoteInput } from "@/hooks/input/useNoteInput";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type MicrophoneDeniedProps = { input: NoteInput };

/** The permission message, with the way to the phone's settings and to the other input modes. */
export default function MicrophoneDenied({ input }: MicrophoneDeniedProps): ReactNode {
  const { t } = useTranslation("input");
  const { microphone } = useDevice();
  useAnnouncement(t("microphone.denied"));
  return (
    <>
      <View role="alert" style={styles.message}>
        <IconTile icon="mic-off-outline" tone="warning" />
        <AppText variant="label" style={styles.text}>
          {t("microphone.denied")}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t("microphone.openSettings")}
          variant="tonal"
          isCompact
          onPress={() => microphone.openSettings()}
          style={styles.action}
        />
        <Button
          label={t("useKeys")}
          variant="outline"
          isCompact
          onPress={() => input.setMode("keys")}
          style={styles.action}
        />
        {input.modes.includes("midi") && (
          <Button
            label={t("useMidi")}
            variant="outline"
            isCompact
            isDisabled={!input.midiDevice}
            onPress={() => input.setMode("midi")}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: { flexGrow: 1 },
});
