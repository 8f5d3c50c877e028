export { MeetEditorScreen as default } from '../../features/meets/MeetEditorScreen';
