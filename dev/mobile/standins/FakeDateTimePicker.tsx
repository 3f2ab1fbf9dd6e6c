import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { DateTimePickerProps } from '@/lib/adapters';

const FORMATS = {
  date: { hint: 'YYYY-MM-DD', pattern: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/ },
  time: { hint: 'HH:MM, 24-hour', pattern: /^([01]\d|2[0-3]):[0-5]\d$/ },
};

/** Takes typed text in place of the phone's picker. */
export function FakeDateTimePicker({ mode, title, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const [text, setText] = useState(value);
  const { hint, pattern } = FORMATS[mode];

  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Set" isDisabled={!pattern.test(text)} onPress={() => onConfirm(text)} />}
    >
      <TextField label="Picker value" hint={hint} value={text} onChange={setText} autoFocus />
    </Sheet>
  );
}
