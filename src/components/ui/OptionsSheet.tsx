import type { ReactNode } from 'react';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

export interface SheetOption extends Pick<
  ListRowProps,
  'title' | 'titleAccessory' | 'subtitle' | 'icon' | 'tone' | 'leading'
> {
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

interface OptionsSheetProps extends ModalSheetProps {
  /** False entries are left out, so an option can be written as `condition && option`. */
  options: (SheetOption | false)[];
}

/** A menu of actions or choices, which closes when one is pressed. */
export function OptionsSheet({ options, ...sheetProps }: OptionsSheetProps): ReactNode {
  function renderOption({ isDestructive, isSelected, onPress, ...rowProps }: SheetOption, index: number): ReactNode {
    return (
      <ListRow
        key={index}
        {...rowProps}
        {...(isDestructive && { tone: 'error', titleColor: 'error' })}
        trailing={isSelected ? <Icon name="checkmark-circle" color="primary" size={24} /> : null}
        onPress={() => {
          sheetProps.onClose();
          onPress();
        }}
      />
    );
  }

  // The indexes count the false entries, so that an option that appears during a press does not take over its row.
  return (
    <ModalSheet {...sheetProps}>
      <RowGroup>{options.map((option, index) => option && renderOption(option, index))}</RowGroup>
    </ModalSheet>
  );
}
