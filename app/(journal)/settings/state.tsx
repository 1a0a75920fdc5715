export { StateRulesScreen as default } from '@/features/settings/states/StateRulesScreen';
