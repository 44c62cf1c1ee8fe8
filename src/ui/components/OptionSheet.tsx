import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  controller: SheetProps['controller'];
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single-choice sheet that closes on selection. */
export function OptionSheet<Value>({
  controller,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet controller={controller} title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            trailing={
              option.value === value ? (
                <Icon name="check-circle" />
              ) : (
                <Icon name="circle-outline" colour="secondaryText" />
              )
            }
            onPress={() => {
              onChange(option.value);
              controller.closeSheet();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
