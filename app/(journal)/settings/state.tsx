export { StateRulesScreen as default } from '@/features/states/StateRulesScreen';
