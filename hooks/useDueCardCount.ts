export function useDueCardCount(): number {
  return 0;
}
