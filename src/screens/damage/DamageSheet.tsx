export function DamageSheet(_props: { damage: unknown; onClose: () => void }): null {
  return null;
}
