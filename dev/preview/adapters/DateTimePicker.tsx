import {useState, type ReactNode} from 'react';
import {createPortal} from 'react-dom';
import type {DateTimePickerProps} from '../../../src/platform/views';

export function DateTimePicker({
  mode,
  title,
  value,
  maxDate,
  onConfirm,
  onClose,
}: DateTimePickerProps): ReactNode {
  const [draft, setDraft] = useState(value);
  return createPortal(
    <dialog open className="system-dialog" aria-label={title} onClose={onClose}>
      <form method="dialog" onSubmit={() => onConfirm(draft)}>
        <input
          required
          type={mode}
          aria-label={title}
          value={draft}
          max={maxDate}
          onChange={event => setDraft(event.target.value)}
        />
        <button>Done</button>
      </form>
    </dialog>,
    document.querySelector('#phone') ?? document.body,
  );
}
