import { formatNumber } from '@/lib/format';

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE))}\u00a0kB`
    : `${formatNumber(byteCount / BYTES_PER_MEGABYTE)}\u00a0MB`;
}
