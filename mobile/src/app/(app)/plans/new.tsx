export { EditorScreen as default } from '@/plans/editor/editor-screen';
