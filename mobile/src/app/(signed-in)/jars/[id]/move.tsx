export { MoveScreen as default } from '../../../../features/jars/move-screen';
