import type { ReactNode } from "react";

import type { IconName } from "@/components/common/Icon";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import type { Tone } from "@/constants/colors";

type MenuRowProps = { title: string; icon: IconName; tone?: Tone; onPress: () => void };

export default function MenuRow({ title, icon, tone, onPress }: MenuRowProps): ReactNode {
  return <ListRow title={title} leading={<IconTile icon={icon} tone={tone} />} onPress={onPress} />;
}
