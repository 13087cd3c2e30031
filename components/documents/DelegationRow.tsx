export function DelegationRow(): null {
  return null;
}
