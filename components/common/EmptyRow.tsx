import type { ReactNode } from "react";

import Card from "./Card";
import type { IconName } from "./Icon";
import IconTile from "./IconTile";
import ListRow from "./ListRow";

type EmptyRowProps = { icon: IconName; title: string; hint?: string };

/** The empty state of one section among several. */
export default function EmptyRow({ icon, title, hint }: EmptyRowProps): ReactNode {
  return (
    <Card isFlush>
      <ListRow title={title} subtitle={hint} leading={<IconTile icon={icon} tone="neutral" />} />
    </Card>
  );
}
