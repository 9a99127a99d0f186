import type { ReactNode } from "react";
import { Linking, StyleSheet, Text, View } from "react-native";
import Markdown, { type ASTNode, type RenderRules } from "react-native-markdown-display";

import AppText from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { FONT_FAMILIES, TEXT_STYLES } from "@/constants/typography";
import { createStyleHook } from "@/context/ThemeContext";

const WEB_URL_PATTERN = /^https?:\/\//i;

function getPlainText({ content, children }: ASTNode): string {
  return children.length === 0 ? content : children.map(getPlainText).join("");
}

function renderLink(node: ASTNode, children: ReactNode[]): ReactNode {
  const { key, attributes } = node;
  const url = String(attributes.href);
  if (!WEB_URL_PATTERN.test(url)) {
    // `children` already have the colour and underline of a link.
    return (
      <AppText key={key} variant="reading">
        {getPlainText(node)}
      </AppText>
    );
  }
  return (
    <Text key={key} role="link" onPress={() => void Linking.openURL(url)}>
      {children}
    </Text>
  );
}

function renderHeading({ key }: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <View key={key} accessible role="heading" style={{ marginTop: SPACING.sm }}>
      {children}
    </View>
  );
}

const RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  link: renderLink,
  blocklink: renderLink,
  // Loading an image would tell another server who reads the book, so its description stands in.
  image: ({ key, attributes }) => (
    <AppText key={key} variant="quote" color="textMuted">
      {String(attributes.alt)}
    </AppText>
  ),
  softbreak: () => " ",
};

type MarkdownTextProps = { text: string };

export default function MarkdownText({ text }: MarkdownTextProps): ReactNode {
  return (
    <Markdown rules={RULES} style={useStyles()}>
      {text}
    </Markdown>
  );
}

const useStyles = createStyleHook(({ colors }) => {
  const code = { ...TEXT_STYLES.body, backgroundColor: colors.surfaceMuted, borderWidth: 0 };
  return StyleSheet.create({
    body: { ...TEXT_STYLES.reading, color: colors.textPrimary, gap: SPACING.sm },
    paragraph: { marginTop: 0, marginBottom: SPACING.xs },
    heading1: TEXT_STYLES.title2,
    heading2: TEXT_STYLES.title2,
    heading3: TEXT_STYLES.headline,
    heading4: TEXT_STYLES.label,
    heading5: TEXT_STYLES.label,
    heading6: TEXT_STYLES.label,
    // Each weight and slant is a font family of its own.
    strong: { fontFamily: FONT_FAMILIES.serifSemibold, fontWeight: "normal" },
    em: { fontFamily: FONT_FAMILIES.serifItalic, fontStyle: "normal" },
    link: { color: colors.primary },
    bullet_list: { gap: SPACING.xs },
    ordered_list: { gap: SPACING.xs },
    blockquote: {
      marginLeft: 0,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderColor: colors.brand,
      backgroundColor: colors.primarySubtle,
    },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.border },
    table: { ...TEXT_STYLES.body, borderColor: colors.border },
    thead: TEXT_STYLES.label,
    tr: { borderColor: colors.border },
  });
});
