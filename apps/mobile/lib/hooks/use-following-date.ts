import { useEffect } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { Form } from './use-form';

/** Most things end on the day that they start, so the end date follows until it is set apart. */
export function useFollowingDate<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  start: Path<Values>,
  end: Path<Values>,
): void {
  useEffect(() => {
    let previous = form.getValues(start);
    return form.subscribe({
      name: start,
      formState: { values: true },
      callback() {
        const date = form.getValues(start);
        const moved = date !== previous;
        const follows = moved && form.getValues(end) === previous;
        previous = date;
        if (follows) form.setValue(end, date);
        if (moved && form.getFieldState(end).invalid) void form.trigger(end);
      },
    });
  }, [form, start, end]);
}
