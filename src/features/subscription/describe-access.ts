import { formatCount } from '@/core/entry/format';
import type { Access } from '@/core/subscription/access';

export function describeAccess({ status, daysLeft, endingSoon, everPaid }: Access): string {
  const period = everPaid && status !== 'trial' ? 'subscription' : 'free trial';
  if (status === 'expired') return `Your ${period} has ended`;
  if (status === 'active' && !endingSoon) return 'Your subscription is active';
  return `${formatCount(daysLeft, 'day')} left in your ${period}`;
}
