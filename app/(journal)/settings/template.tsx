export { TemplateScreen as default } from '@/features/settings/template/TemplateScreen';
