import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type ValueStepperProps = {
  title: string;
  subtitle: string;
  decrementLabel: string;
  incrementLabel: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

export default function ValueStepper({
  title,
  subtitle,
  decrementLabel,
  incrementLabel,
  value,
  min,
  max,
  step = 1,
  onChange,
}: ValueStepperProps): ReactNode {
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? title : undefined);

  function changeValue(nextValue: number): void {
    setHasChanged(true);
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={decrementLabel}
        variant="outline"
        isDisabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <View style={styles.text}>
        <AppText variant="headline" isCentered>
          {title}
        </AppText>
        <AppText variant="footnote" color="textMuted" isCentered>
          {subtitle}
        </AppText>
      </View>
      <IconButton
        icon="add"
        label={incrementLabel}
        variant="outline"
        isDisabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
