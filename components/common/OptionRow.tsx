import { type ReactNode, useState } from "react";

import BottomSheet from "./BottomSheet";
import CardList from "./CardList";
import type { IconName } from "./Icon";
import IconTile from "./IconTile";
import ListRow from "./ListRow";
import RadioRow from "./RadioRow";
import type { Option } from "./SegmentedControl";

type OptionRowProps<Value> = {
  title: string;
  icon: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the current choice and opens a sheet with the others. */
export default function OptionRow<Value extends string | number>({
  title,
  icon,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        title={title}
        value={options.find((option) => option.value === value)?.label}
        leading={<IconTile icon={icon} />}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <CardList>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onSelect={() => selectOption(option)}
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}
