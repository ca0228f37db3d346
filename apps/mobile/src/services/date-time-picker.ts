/** Times are epoch milliseconds. In mode "date", only their calendar day matters. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  label: string;
  time: number;
  minimumTime?: number;
  maximumTime?: number;
  timeZone: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange: (time: number) => void;
  /** Called by a picker that is a dialog. An inline picker stays until it is unmounted. */
  onClose: () => void;
}
