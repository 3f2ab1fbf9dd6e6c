import { useState } from 'react';

import { PickerField, type FieldProps } from './Field';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;

  function handleSelect(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField {...fieldProps} valueText={valueText} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
