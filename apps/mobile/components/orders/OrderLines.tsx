import type { OrderLine } from '@cranny/api-client';

import { ListCard } from '@/components/ui';

import { ItemRow } from './ItemRow';

export function OrderLines({ lines }: { lines: OrderLine[] }) {
  return (
    <ListCard>
      {lines.map((line) => (
        <ItemRow
          key={line.variantId}
          item={line}
          detail={`${line.quantity} × ${line.sizeLabel}`}
          totalCents={line.lineTotalCents}
        />
      ))}
    </ListCard>
  );
}
