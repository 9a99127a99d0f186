import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import ListRow from "@/components/common/ListRow";
import Touchable from "@/components/common/Touchable";
import MarkNumber from "@/components/harmony/MarkNumber";
import type { ScoreMark } from "@/components/harmony/scoreMark";
import { SPACING } from "@/constants/theme";
import type { RemarkText } from "@/hooks/homework/useRemarkText";

type RemarkRowProps = {
  mark: ScoreMark;
  text: RemarkText;
  isExpanded: boolean;
  onPress: () => void;
  /** The trailing actions. */
  children: ReactNode;
};

export default function RemarkRow({
  mark,
  text,
  isExpanded,
  onPress,
  children,
}: RemarkRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.text}>
        <ListRow
          title={text.title}
          subtitle={isExpanded ? `${text.location}\n${text.explanation}` : text.location}
          leading={<MarkNumber mark={mark} />}
        />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingRight: SPACING.sm },
  text: { flex: 1 },
});
