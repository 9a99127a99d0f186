import type { ReactNode } from "react";

import Icon from "./Icon";
import ListRow from "./ListRow";
import Touchable from "./Touchable";

type RadioRowProps = {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
};

export default function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  const indicator = isSelected ? (
    <Icon name="radio-button-on" size={24} color="primary" />
  ) : (
    <Icon name="radio-button-off" size={24} color="borderStrong" />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <ListRow {...rowProps} leading={indicator} />
    </Touchable>
  );
}
