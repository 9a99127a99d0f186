import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

import Button from "./Button";
import type { IconName } from "./Icon";

type SectionLinkProps = { label: string; icon?: IconName; onPress: () => void };

/** The trailing action of a `SectionHeader`. */
export default function SectionLink(props: SectionLinkProps): ReactNode {
  return <Button {...props} variant="plain" isCompact style={styles.link} />;
}

const styles = StyleSheet.create({
  // The touch target extends past the header instead of making it taller.
  link: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
