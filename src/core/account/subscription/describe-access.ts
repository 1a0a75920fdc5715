import type { Access } from './access';
import { formatCount } from '../../model/display';

export function describeAccess({ status, daysLeft, endingSoon, everPaid }: Access): string {
  const period = everPaid && status !== 'trial' ? 'subscription' : 'free trial';
  if (status === 'expired') return `Your ${period} has ended`;
  if (status === 'active' && !endingSoon) return 'Your subscription is active';
  return `${formatCount(daysLeft, 'day')} left in your ${period}`;
}
