export { JarsScreen as default } from '../../../features/jars/jars-screen';
