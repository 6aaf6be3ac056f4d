import Check from 'lucide-react-native/icons/check';

import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'title' | 'subtitle' | 'chip'
> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one option and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...props}>
      <Card hasDividers role="radiogroup" accessibilityLabel={props.title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => {
              onChange(option.value);
              props.onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
