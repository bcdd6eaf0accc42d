export interface DateTimeFieldProps {
  label: string;
  /** Epoch milliseconds, shown in local time. NaN while a browser's field is half filled in. */
  value: number;
  onChange: (value: number) => void;
  error?: string;
}
