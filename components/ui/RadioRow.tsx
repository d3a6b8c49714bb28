import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface RadioRowProps extends Pick<ListRowProps, "title" | "subtitle" | "onPress"> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={isSelected ? <Icon name="checkCircle" /> : <Icon name="circle" color="outline" />}
    />
  );
}
