import type { TFunction } from 'i18next';

export function getCheckpointLabel(order: number, finishOrder: number, t: TFunction): string {
  if (order === 0) return t('common.checkpoint.start');
  if (order === finishOrder) return t('common.checkpoint.finish');
  return t('common.checkpoint.numbered', { order });
}
