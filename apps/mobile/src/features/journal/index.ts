export { useWriting, type Writing, WritingField } from './WritingField';
