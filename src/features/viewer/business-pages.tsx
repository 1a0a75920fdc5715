import { BusinessScreen } from '@/features/business/BusinessScreen';
import { goBack } from '@/navigation/go-back';

export { ClientScreen } from '@/features/business/clients/ClientScreen';
export { ClientsScreen } from '@/features/business/clients/ClientsScreen';
export { JobScreen } from '@/features/business/jobs/JobScreen';
export { OwedScreen } from '@/features/business/jobs/OwedScreen';
export { LogScreen } from '@/features/business/log/LogScreen';
export { TaxYearScreen } from '@/features/business/taxes/TaxYearScreen';

export const BusinessPage = () => <BusinessScreen onBack={goBack} />;
