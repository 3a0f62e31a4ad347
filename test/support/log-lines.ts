/** Next.js prints this line at start, and has no option to disable it. */
const NEXT_CONFIG_LINE_PATTERN = /Running next\.config\.ts took/;

export function splitLogLines(output: string): string[] {
  return output.split('\n').filter((line) => line !== '' && !NEXT_CONFIG_LINE_PATTERN.test(line));
}
