export function plural(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 day", "2.5 days". */
export function countOf(count: number, noun: string): string {
  return `${count} ${plural(count, noun)}`;
}
