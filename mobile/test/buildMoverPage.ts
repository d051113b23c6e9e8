import type { ApiResponse, Mover } from '../src/api/types';

export function buildMoverPage(items: Mover[], fields = {}): ApiResponse<'/movers'> {
  return { items, totalCount: items.length, isAvailable: true, ...fields };
}
