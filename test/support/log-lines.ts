export function splitLogLines(output: string): string[] {
  return output.split('\n').filter((line) => line !== '');
}
