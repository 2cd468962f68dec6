export { RecordHistoryScreen as RecordConflictScreen } from './RecordHistoryScreen';
