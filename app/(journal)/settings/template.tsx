export { TemplateScreen as default } from '@/features/template/TemplateScreen';
