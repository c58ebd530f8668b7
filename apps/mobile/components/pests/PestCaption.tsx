import { Text } from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';

/** The name and one line of detail below a plate. */
export function PestCaption({ name, detail }: { name: string; detail: string }) {
  return (
    <>
      <Text variant="bodyStrong">{hyphenateName(name)}</Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </>
  );
}
