export interface DateFieldProps {
  label: string;
  /** A calendar day, `YYYY-MM-DD`. The picker offers no day after today. */
  value: string;
  onChange: (day: string) => void;
  errorMessage?: string;
}
