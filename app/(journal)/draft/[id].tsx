export { EditorScreen as default } from '@/features/recording/editor/EditorScreen';
